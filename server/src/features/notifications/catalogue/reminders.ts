export const reminderEvents = {};
