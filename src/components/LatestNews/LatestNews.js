import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Card, DividedList, ResourceView, SectionHeading, TextButton } from '..';
import { useNews } from '../../hooks/useNews';
import { NewsRow } from '../NewsRow/NewsRow';

const ITEM_COUNT = 3;

function NewsCard({ items }) {
  const { t } = useTranslation();
  if (items.length === 0) {
    return (
      <Card>
        <AppText color="secondary">{t('news.emptyMessage')}</AppText>
      </Card>
    );
  }
  return (
    <Card isList>
      <DividedList>
        {items.map((item) => (
          <NewsRow key={item.id} item={item} />
        ))}
      </DividedList>
    </Card>
  );
}

export function LatestNews() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useNews();
  return (
    <>
      <SectionHeading
        title={t('news.latest')}
        action={<TextButton label={t('news.allNews')} onPress={() => navigation.navigate('News')} />}
      />
      <ResourceView resource={resource} skeletonCardCount={1}>
        {(items) => <NewsCard items={items.slice(0, ITEM_COUNT)} />}
      </ResourceView>
    </>
  );
}
