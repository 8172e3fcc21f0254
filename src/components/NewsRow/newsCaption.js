export function formatNewsCaption({ category, publishedAt }, { t, formatDate }) {
  return `${t(`news.categories.${category}`)} · ${formatDate(publishedAt)}`;
}
