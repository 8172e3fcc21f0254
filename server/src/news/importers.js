export const NEWS_IMPORTERS = [];
