export const verificationEvents = {};
