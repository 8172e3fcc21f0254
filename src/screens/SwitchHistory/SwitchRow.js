import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';

import { Badge } from '../../components';
import { RecordRow } from '../../components/RecordRow/RecordRow';
import { STATUS_APPEARANCES } from '../../components/SwitchSummary/statusAppearances';
import { useLocale } from '../../hooks/useLocale';

export function SwitchRow({
  fundSwitch: { ref, type, status, accountType, accountNo, submittedAt },
  onPress,
}) {
  const { t, formatDate } = useLocale();
  const detailLines = [
    `${t(`account.types.${accountType}`)} · ${accountNo}`,
    `${formatDate(submittedAt, 'date', BUSINESS_TIME_ZONE)} · ${ref}`,
  ];
  return (
    <RecordRow
      title={t(`switches.types.${type}.summary`)}
      trailing={<Badge tone={STATUS_APPEARANCES[status].tone} label={t(`switches.statuses.${status}`)} />}
      detailLines={detailLines}
      onPress={onPress}
    />
  );
}
