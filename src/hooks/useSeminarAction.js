import { getSeminarPhase } from '@banyan/domain/seminars';

import { useLocale } from './useLocale';
import { usePlatform } from './usePlatform';
import { showToast } from '../components/Toast/showToast';
import { changeRegistration } from '../services/seminarService';
import { getAvailableAction, getOutcomeName } from '../utils/seminarState';

/** Returns `{ runAction, isPending }` for a seminar. Every card and screen that shows it shares the pending state. */
export function useSeminarAction(seminarId) {
  const { t, describeError } = useLocale();
  const { haptics } = usePlatform();
  const [sendChange, { isLoading }] = changeRegistration.useMutation({
    fixedCacheKey: `seminar:${seminarId}`,
  });

  function announceOutcome(action, seminar) {
    const nextAction = getAvailableAction(seminar, getSeminarPhase(seminar, Date.now()));
    const isReversible = action === 'unregister' && nextAction === 'register';
    haptics.signalSuccess();
    showToast(
      t(`seminars.outcomes.${getOutcomeName(action, seminar)}`, { position: seminar.waitlistPosition }),
      {
        action: isReversible ? { label: t('common.undo'), onPress: () => runAction('register') } : undefined,
      },
    );
  }

  async function runAction(action) {
    haptics.signalSelection();
    const { data: seminar, error } = await sendChange({ seminarId, action });
    if (!error) return announceOutcome(action, seminar);
    haptics.signalError();
    showToast(describeError(error), { tone: 'error' });
  }

  return { runAction, isPending: isLoading };
}
