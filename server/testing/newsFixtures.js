/** Returns a valid row of a news file. */
export function buildNewsRow(id, overrides) {
  return {
    id,
    lang: 'en',
    category: 'market',
    title: `Title ${id}`,
    body: '<p>Body</p>',
    published_at: '2024-06-01 09:00',
    ...overrides,
  };
}
