import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card, ListRow } from '..';
import { GoalProgressCard } from './GoalProgressCard';
import { selectGoal } from '../../store/goalSlice';

/** The goal's progress, which opens Planner. With `isDetailed` it adds the figures behind the gap and Edit. */
export function GoalCard({ isDetailed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goal = useSelector(selectGoal);
  if (goal) return <GoalProgressCard goal={goal} isDetailed={isDetailed} />;
  return (
    <Card isList>
      <ListRow
        icon="flag-outline"
        title={t('planner.goal.set')}
        subtitle={t('planner.goal.setHint')}
        onPress={() => navigation.navigate('GoalEditor')}
      />
    </Card>
  );
}
