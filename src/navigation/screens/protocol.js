export const PROTOCOL_SCREENS = {};
