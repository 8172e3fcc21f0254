import { MAX_ACTIVE_ALERT_COUNT, normaliseThreshold } from '@banyan/domain/priceAlerts';
import { useNavigation } from '@react-navigation/native';
import { Formik, useFormikContext } from 'formik';
import { useDispatch } from 'react-redux';

import { exceedsActiveLimit, validateAlert } from './alertFormRules';
import { ConditionCard } from './ConditionCard';
import { FundCard } from './FundCard';
import { AppText, Banner, Button, DiscardGuard, Screen, showToast } from '../../components';
import { useAlertNotifications } from '../../hooks/useAlertNotifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { saveAlert } from '../../services/alertService';
import { requestNotificationPermission } from '../../store/notificationPermission';

function SaveFooter({ savedAlerts }) {
  const { t, describeError } = useLocale();
  const isOnline = useIsOnline();
  const { values, status: saveError, isSubmitting, submitForm } = useFormikContext();
  const isOverLimit = exceedsActiveLimit(values, savedAlerts);
  const isDisabled = !isOnline || isOverLimit;
  return (
    <>
      {isDisabled && (
        <Banner
          tone="warning"
          message={
            isOnline
              ? t('alerts.activeLimitReached', { maxCount: MAX_ACTIVE_ALERT_COUNT })
              : t('alerts.offline')
          }
        />
      )}
      {!isDisabled && saveError && <Banner tone="error" message={describeError(saveError)} />}
      <Button label={t('alerts.save')} disabled={isDisabled} isPending={isSubmitting} onPress={submitForm} />
    </>
  );
}

export function AlertForm({ title, initialAlert, savedAlerts, funds }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { findEnableAction } = useAlertNotifications();

  async function submitAlert(alert, { setStatus }) {
    const threshold = normaliseThreshold(alert.condition, alert.threshold);
    const { error } = await dispatch(saveAlert.initiate({ ...alert, threshold }));
    setStatus(error);
    if (error) return;

    const enableAction = findEnableAction(await dispatch(requestNotificationPermission()));
    if (enableAction)
      showToast(t('alerts.savedWithNotificationsOff'), { tone: 'warning', action: enableAction });
    else showToast(t('alerts.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Formik initialValues={initialAlert} validate={validateAlert} onSubmit={submitAlert}>
      <Screen title={title} footer={<SaveFooter savedAlerts={savedAlerts} />}>
        <FundCard funds={funds} />
        <ConditionCard />
        <AppText variant="caption" color="secondary">
          {t('alerts.scheduleNote')}
        </AppText>
        <DiscardGuard />
      </Screen>
    </Formik>
  );
}
