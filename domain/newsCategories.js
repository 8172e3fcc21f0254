export const NEWS_CATEGORIES = ['market', 'provider'];
