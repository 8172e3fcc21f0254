import { MAX_ACTIVE_ALERT_COUNT, THRESHOLD_RULES } from '@banyan/domain/priceAlerts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { object, string } from 'yup';

import { AlertFields } from './AlertFields';
import { EditorScreen } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { deleteAlert, saveAlert } from '../../services/alertService';
import { requestNotificationPermission } from '../../store/notificationPermission';
import { createDecimalSchema, createPercentSchema } from '../../utils/fieldSchemas';

const alertSchema = object({
  fundId: string().required('forms.errors.fundRequired'),
  condition: string(),
  threshold: string().when('condition', ([condition]) => {
    const createSchema = condition === 'pctMove' ? createPercentSchema : createDecimalSchema;
    return createSchema(THRESHOLD_RULES[condition]);
  }),
});

function exceedsActiveLimit(alert, savedAlerts) {
  const otherActiveAlerts = savedAlerts.filter(({ id, active }) => active && id !== alert.id);
  return alert.active && otherActiveAlerts.length >= MAX_ACTIVE_ALERT_COUNT;
}

/** Edits `initialAlert`, which the server has unless `isNew`. It ends on the list of alerts. */
export function AlertForm({ title, initialAlert, isNew, savedAlerts, funds }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function findDisabledReason() {
    if (!isOnline) return t('alerts.offline');
    if (exceedsActiveLimit(initialAlert, savedAlerts))
      return t('alerts.activeLimitReached', { maxCount: MAX_ACTIVE_ALERT_COUNT });
    return null;
  }

  async function submitAlert(alert) {
    await dispatch(saveAlert.initiate(alert)).unwrap();
    await dispatch(requestNotificationPermission());
  }

  return (
    <EditorScreen
      title={title}
      initialValues={initialAlert}
      schema={alertSchema}
      onSave={submitAlert}
      disabledReason={findDisabledReason()}
      onDone={() => navigation.popTo('Alerts')}
      deleteButton={
        !isNew && {
          label: t('alerts.delete'),
          question: t('alerts.deleteQuestion'),
          message: funds.getFundName(initialAlert.fundId),
          onDelete: () => dispatch(deleteAlert.initiate(initialAlert.id)).unwrap(),
        }
      }
    >
      <AlertFields funds={funds} />
    </EditorScreen>
  );
}
