export const MAX_TRIP_NAME = 60;

export interface Trip {
  id: string;
  userId: string;
  name: string;
  /** The name the server gave. While `name` still equals it, the server may improve both. */
  givenName: string;
  /** Set once the traveler has moved a booking in or out, so that no merge undoes it. */
  arranged: boolean;
  shareEnabled: boolean;
  /** 32 hex digits; null until the trip is first shared. */
  shareToken: string | null;
}
