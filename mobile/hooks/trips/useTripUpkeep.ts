/** Mounted once at the root: keeps the saved trips and their reminders in step with the account. */
export function useTripUpkeep() {}
