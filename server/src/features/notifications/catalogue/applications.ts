export const applicationEvents = {};
