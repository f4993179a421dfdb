export const shiftEvents = {};
