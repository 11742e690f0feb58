export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How far ahead of the server a tracker's or a panel's clock may be. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
