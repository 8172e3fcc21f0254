export const savedFiles = {};
