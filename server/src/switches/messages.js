export const switchMessageRenderer = {};
