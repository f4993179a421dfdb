export const shiftDetail = {};
