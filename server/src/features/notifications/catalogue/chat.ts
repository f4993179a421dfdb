export const chatEvents = {};
