export const applicants = {};
