import { View } from 'react-native';

import { styles } from './styles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useSeminarAction } from '../../hooks/useSeminarAction';
import { Button } from '../Button/Button';

/** The button of `action`, beside a disabled Register while the seminar is full. `isCompact` suits a list. */
export function SeminarButtons({ seminar, action, isCompact }) {
  const { t, localiseField } = useLocale();
  const isOnline = useIsOnline();
  const { runAction, isPending } = useSeminarAction(seminar.id);

  function getLabelProps(actionName) {
    const label = t(`seminars.actions.${actionName}`);
    if (!isCompact) return { label };
    return {
      label: t(`seminars.shortActions.${actionName}`, label),
      'aria-label': `${label}: ${localiseField(seminar, 'title')}`,
    };
  }

  return (
    <View style={[styles.buttons, isCompact && styles.compactButtons]}>
      <Button
        {...getLabelProps(action)}
        variant={action === 'register' ? 'primary' : 'secondary'}
        disabled={!isOnline}
        isPending={isPending}
        onPress={() => runAction(action)}
        style={styles.button}
      />
      {action === 'joinWaitlist' && <Button {...getLabelProps('register')} disabled style={styles.button} />}
    </View>
  );
}
