export const COORDINATOR_FAQ_SCREENS = {};
