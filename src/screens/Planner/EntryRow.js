import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, IconTile, Row, Touchable } from '../../components';
import { LEDGER_CATEGORY_ICONS } from '../../config/ledgerCategories';
import { useLocale } from '../../hooks/useLocale';
import { formatAmount } from '../../utils/formatNumbers';

export function EntryRow({ entry: { id, date, kind, amount, category, note } }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const isIncome = kind === 'income';
  return (
    <Touchable
      onPress={() => navigation.navigate('LedgerEntryEditor', { entryId: id, date })}
      style={styles.entryRow}
    >
      <IconTile icon={LEDGER_CATEGORY_ICONS[kind][category]} tone={isIncome ? 'success' : 'info'} />
      <View style={styles.fill}>
        <Row style={styles.entryTitle}>
          <AppText variant="label">{t(`planner.categories.${category}`)}</AppText>
          <AppText variant="strong" color={isIncome ? 'gain' : 'text'}>
            {formatAmount(kind === 'expense' ? `-${amount}` : amount, { isSigned: isIncome })}
          </AppText>
        </Row>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {[formatDate(date, 'dayMonth'), note.replace(/\s+/g, ' ')].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}
