import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import { FigureRow, TextButton } from '..';
import { styles } from './styles';
import { useLocale } from '../../hooks/useLocale';
import { formatAmount } from '../../utils/formatNumbers';
import { calculateNetIncome } from '../../utils/goalProgress';

export function GoalDetails({ goal, totals }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <Divider />
      <FigureRow label={t('planner.goal.targetAmount')} value={formatAmount(goal.targetAmount)} />
      <FigureRow
        label={t('planner.goal.fundBalance')}
        value={
          totals.fundBalance === null ? t('planner.goal.noFundBalance') : formatAmount(totals.fundBalance)
        }
      />
      <FigureRow
        label={t('planner.goal.netIncomeSince', { date: formatDate(goal.creationDate) })}
        value={formatAmount(calculateNetIncome(totals))}
      />
      <TextButton
        icon="pencil-outline"
        label={t('planner.goal.edit')}
        onPress={() => navigation.navigate('GoalEditor')}
        style={styles.editButton}
      />
    </>
  );
}
