export const myShifts = {};
