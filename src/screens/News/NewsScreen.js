import { NEWS_CATEGORIES } from '@banyan/domain/newsCategories';
import { groups } from 'd3-array';
import { useMemo, useRef, useState } from 'react';

import { ChipGroup, EmptyState, SectionListScreen } from '../../components';
import { NewsRow } from '../../components/NewsRow/NewsRow';
import { useLocale } from '../../hooks/useLocale';
import { useNews } from '../../hooks/useNews';

export function NewsScreen() {
  const { t, formatDate } = useLocale();
  const listRef = useRef(null);
  const [category, setCategory] = useState();
  const resource = useNews(category);

  const sections = useMemo(
    () =>
      groups(resource.data ?? [], (item) => formatDate(item.publishedAt, 'month')).map(([title, items]) => ({
        title,
        items,
      })),
    [resource.data, formatDate],
  );

  function selectCategory(value) {
    setCategory(value);
    listRef.current.scrollToTop();
  }

  const options = [
    { value: undefined, label: t('news.allCategories') },
    ...NEWS_CATEGORIES.map((value) => ({ value, label: t(`news.categories.${value}`) })),
  ];
  const emptyAction = category
    ? { label: t('news.allNews'), onPress: () => selectCategory(undefined) }
    : { label: t('common.refresh'), onPress: resource.refetch, isPending: resource.isFetching };

  return (
    <SectionListScreen
      title={t('common.tabs.News')}
      headerContent={
        <ChipGroup
          variant="header"
          label={t('news.category')}
          options={options}
          value={category}
          onChange={selectCategory}
        />
      }
      resource={resource}
      sections={sections}
      renderItem={(item) => <NewsRow item={item} />}
      listProps={{ ref: listRef }}
      emptyState={
        <EmptyState
          icon="newspaper-variant-outline"
          title={t('news.emptyTitle')}
          message={t(category ? 'news.emptyCategory' : 'news.emptyMessage')}
          action={{ ...emptyAction, variant: 'secondary' }}
        />
      }
    />
  );
}
