import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { styles } from './styles';
import { ChipGroup } from '../../components';

export const KINDS_BY_FILTER = {
  all: undefined,
  contributions: ['contribution'],
  switches: ['switchIn', 'switchOut'],
  transfers: ['transferIn', 'transferOut'],
  withdrawals: ['withdrawal', 'forfeiture'],
  fees: ['fee', 'rebate'],
};

/** `value` is a key of KINDS_BY_FILTER. */
export function KindFilter({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.keys(KINDS_BY_FILTER).map((name) => ({
    value: name,
    label: t(`transactions.filters.${name}`),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      testID="carousel"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      <ChipGroup label={t('statement.columns.kind')} options={options} value={value} onChange={onChange} />
    </ScrollView>
  );
}
