import { MAX_ACTIVE_ALERT_COUNT, priceAlertSchema, THRESHOLD_RULES } from '@banyan/domain/priceAlerts';
import { validateYupSchema, yupToFormErrors } from 'formik';

/** Formik's `validate`. Maps each error code of `priceAlertSchema` to a translation key with its values. */
export async function validateAlert(alert) {
  const errorCodes = await validateYupSchema(alert, priceAlertSchema).then(() => ({}), yupToFormErrors);
  const { decimalPlaces, maximum } = THRESHOLD_RULES[alert.condition];
  const values = { decimalPlaces, maximum: Number(maximum).toLocaleString('en-US') };
  return Object.fromEntries(
    Object.entries(errorCodes).map(([fieldName, code]) => [
      fieldName,
      { key: `alerts.errors.${fieldName}.${code}`, values },
    ]),
  );
}

export function exceedsActiveLimit(alert, savedAlerts) {
  const otherActiveAlerts = savedAlerts.filter(({ id, active }) => active && id !== alert.id);
  return alert.active && otherActiveAlerts.length >= MAX_ACTIVE_ALERT_COUNT;
}
