import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { Card } from '../Card/Card';

const LINE_WIDTHS = ['45%', '85%', '65%'];

/** Placeholder lines for text that is loading, inside a card or, with `isOnNavy`, in the header. */
export function SkeletonLines({ isOnNavy }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('common.loading')} style={styles.lines}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, isOnNavy && styles.lineOnNavy, { width }]} />
      ))}
    </View>
  );
}

export function Skeleton({ cardCount = 3 }) {
  return (
    <View style={styles.lines}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonLines />
        </Card>
      ))}
    </View>
  );
}
