export interface Named {
  firstName: string;
  lastName: string;
}

export const fullName = ({ firstName, lastName }: Named): string =>
  `${firstName} ${lastName}`.trim();

/** Airlines file a single name as the surname. */
export const surnameOf = ({ firstName, lastName }: Named): string => lastName || firstName;
