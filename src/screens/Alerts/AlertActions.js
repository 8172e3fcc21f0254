import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { styles } from './styles';
import { Row, showToast, TextButton } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { deleteAlert, getAlerts, saveAlert } from '../../services/alertService';
import { api } from '../../services/api';

export function AlertActions({ alert }) {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  async function sendMutation(mutationThunk, onSuccess) {
    const { error } = await dispatch(mutationThunk);
    if (error) return showToast(describeError(error), { tone: 'error' });
    onSuccess?.();
    // The buttons stay disabled until the refetched list shows the change.
    await dispatch(api.util.getRunningQueryThunk(getAlerts.name));
  }

  const { run: runMutation, isPending } = useAsyncAction(sendMutation);
  const isDisabled = !isOnline || isPending;

  function offerUndo() {
    const action = { label: t('common.undo'), onPress: () => sendMutation(saveAlert.initiate(alert)) };
    showToast(t('alerts.deleted'), { action });
  }

  return (
    <Row style={styles.actions}>
      <TextButton
        icon="pencil-outline"
        label={t('common.edit')}
        disabled={isDisabled}
        onPress={() => navigation.navigate('AlertEditor', { alertId: alert.id })}
      />
      <TextButton
        icon={alert.active ? 'pause' : 'play-outline'}
        label={t(alert.active ? 'alerts.pause' : 'alerts.resume')}
        disabled={isDisabled}
        onPress={() => runMutation(saveAlert.initiate({ ...alert, active: !alert.active }))}
      />
      <TextButton
        icon="trash-can-outline"
        label={t('common.delete')}
        disabled={isDisabled}
        onPress={() => runMutation(deleteAlert.initiate(alert.id), offerUndo)}
      />
    </Row>
  );
}
