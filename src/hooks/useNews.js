import { useMemo } from 'react';

import { useLocale } from './useLocale';
import { usePagedResource, useResource } from './useResource';
import { getListedNewsItem, getNews, getNewsItem } from '../services/newsService';

// A publication between two page requests moves the last item of one page onto the next.
const removeDuplicates = (items) => [...new Map(items.map((item) => [item.id, item])).values()];

/**
 * Returns the paged resource of the news in the chosen language, of one `category` or of all.
 * Until a category has loaded, as when offline, `data` is its items in the unfiltered list.
 */
export function useNews(category) {
  const { language } = useLocale();
  const resource = usePagedResource(getNews, { category, language });
  const unfiltered = usePagedResource(getNews, { language });
  const data = useMemo(() => {
    if (resource.data) return removeDuplicates(resource.data);
    const listedItems = unfiltered.data?.filter((item) => item.category === category);
    return listedItems?.length > 0 ? removeDuplicates(listedItems) : undefined;
  }, [resource.data, unfiltered.data, category]);
  return { ...resource, data, asOf: data ? (resource.asOf ?? unfiltered.asOf) : null };
}

/** Returns the resource of one item. Until its own request succeeds, `data` is the most recent stored copy. */
export function useNewsItem(newsId) {
  const { language } = useLocale();
  const resource = useResource(getNewsItem, { newsId, language });
  const { currentData: listedCopy, isFetching } = getListedNewsItem.useQuery({ newsId, language });
  const isListedCopyNewer = listedCopy && (!resource.asOf || listedCopy.asOf > resource.asOf);
  return { ...resource, ...(isListedCopyNewer && listedCopy), isLoading: resource.isLoading || isFetching };
}
