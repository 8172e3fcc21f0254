import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';

import { useLocale } from '../../hooks/useLocale';
import { Card } from '../Card/Card';
import { FigureRow } from '../FigureRow/FigureRow';

/** Lists the fields that `fundSwitch` has. Before submission, those are its account and type. */
export function SwitchSummary({ fundSwitch, children }) {
  const { t, formatDate } = useLocale();
  const { ref, status, accountType, accountNo, type, submittedAt, dealingDate } = fundSwitch;
  const dealingDateField = !status || status === 'Submitted' ? 'indicativeDealingDate' : 'dealingDate';
  const hasDealingDate = dealingDate && !['Rejected', 'Cancelled'].includes(status);
  const valuesByField = {
    ref,
    status: status && t(`switches.statuses.${status}`),
    account: t(`account.types.${accountType}`),
    accountNo,
    type: t(`switches.types.${type}.summary`),
    submittedAt:
      submittedAt &&
      t('switches.hongKongTime', { time: formatDate(submittedAt, 'dateTime', BUSINESS_TIME_ZONE) }),
    [dealingDateField]: hasDealingDate && formatDate(dealingDate, 'weekdayDate'),
  };
  return (
    <Card testID="switchSummary">
      {Object.entries(valuesByField).map(
        ([field, value]) =>
          value && <FigureRow key={field} label={t(`switches.fields.${field}`)} value={value} />,
      )}
      {children}
    </Card>
  );
}
