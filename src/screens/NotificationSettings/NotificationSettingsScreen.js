import { MESSAGE_KINDS } from '@banyan/domain/messageKinds';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PermissionCard } from './PermissionCard';
import { AppText, Card, DividedList, OptionRow, Screen, SectionHeading } from '../../components';
import { kindToggled, selectEnabledKinds } from '../../store/notificationsSlice';

const KIND_ICONS = { seminar: 'calendar-clock', switch: 'swap-horizontal', priceAlert: 'bell-ring-outline' };

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const enabledKinds = useSelector(selectEnabledKinds);
  return (
    <Screen title={t('notifications.title')}>
      <PermissionCard />
      <SectionHeading title={t('notifications.kindsTitle')} />
      <Card isList>
        <DividedList>
          {MESSAGE_KINDS.map((kind) => (
            <OptionRow
              key={kind}
              role="switch"
              icon={KIND_ICONS[kind]}
              title={t(`notifications.kinds.${kind}.title`)}
              subtitle={t(`notifications.kinds.${kind}.description`)}
              isChecked={enabledKinds.includes(kind)}
              onPress={() => dispatch(kindToggled(kind))}
            />
          ))}
        </DividedList>
      </Card>
      <AppText variant="caption" color="secondary">
        {t('notifications.deliveryNote')}
      </AppText>
    </Screen>
  );
}
