export const MAX_TITLE_LENGTH = 120;
export const MAX_PLACE_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_DURATION_SEC = 30 * 24 * 3600;
export const MAX_DISTANCE_M = 500_000;
export const MAX_ASCENT_M = 100_000;
export const MIN_ALTITUDE_M = -500;
export const MAX_ALTITUDE_M = 9000;
