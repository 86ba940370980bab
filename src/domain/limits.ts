export const MAX_PORTION_G = 5000;
export const MAX_CARBS_PER_100_G = 100;
export const MAX_OVERRIDE_G = 1000;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const DRAFT_LIFETIME_HOURS = 24;

/** A warning limit: a larger total gets a notice but can be saved. */
export const LARGE_TOTAL_G = 100;
