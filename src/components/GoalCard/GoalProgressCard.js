import { useNavigation } from '@react-navigation/native';
import { Trans } from 'react-i18next';

import { AppText, Badge, Banner, Card, ProgressBar, Row, Skeleton } from '..';
import { GoalDetails } from './GoalDetails';
import { styles } from './styles';
import { useGoalTotals } from '../../hooks/useLedger';
import { useLocale } from '../../hooks/useLocale';
import { getLocalDate } from '../../utils/formatDates';
import { formatAmount } from '../../utils/formatNumbers';
import { calculateGoalProgress } from '../../utils/goalProgress';

export function GoalProgressCard({ goal, isDetailed }) {
  const { t, formatDate, describeError } = useLocale();
  const navigation = useNavigation();
  const { data: totals, error, isLoading, refetch } = useGoalTotals(goal);

  if (error && !isLoading)
    return (
      <Banner
        tone="warning"
        title={goal.name}
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  if (!totals) return <Skeleton cardCount={1} />;

  const { gap, isReached, percent } = calculateGoalProgress(goal.targetAmount, totals);
  const isOverdue = !isReached && goal.targetDate < getLocalDate();
  return (
    <Card
      testID="goalCard"
      onPress={isDetailed ? undefined : () => navigation.navigate('Planner')}
      style={styles.card}
    >
      <Row>
        <AppText variant="heading" style={styles.name}>
          {goal.name}
        </AppText>
        <AppText variant="caption" color={isOverdue ? 'warning' : 'secondary'}>
          {isOverdue
            ? t('planner.goal.overdue', { date: formatDate(goal.targetDate) })
            : t('planner.goal.deadline', { date: formatDate(goal.targetDate, 'shortMonth') })}
        </AppText>
      </Row>
      <ProgressBar label={t('planner.goal.progress')} percent={percent} />
      <Row>
        {isReached ? (
          <Badge tone="success" label={t('planner.goal.reached')} />
        ) : (
          <AppText>
            <Trans
              t={t}
              i18nKey="planner.goal.gap"
              values={{ amount: formatAmount(gap) }}
              components={{ amount: <AppText variant="strong" />, text: <AppText /> }}
            />
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {t('planner.goal.percentReached', { percent })}
        </AppText>
      </Row>
      {isDetailed && <GoalDetails goal={goal} totals={totals} />}
    </Card>
  );
}
