import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNews } from '../../hooks/useNews';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { DividedList } from '../DividedList/DividedList';
import { NewsRow } from '../NewsRow/NewsRow';
import { ResourceView } from '../ResourceView/ResourceView';
import { SectionHeading } from '../SectionHeading/SectionHeading';
import { TextButton } from '../TextButton/TextButton';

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
