export const seminarMessageRenderer = {};
