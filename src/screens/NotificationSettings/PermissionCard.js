import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { styles } from './styles';
import { Button, Card, ListRow } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { requestNotificationPermission } from '../../store/notificationPermission';
import { selectPermission } from '../../store/notificationsSlice';

const PERMISSION_ICONS = {
  granted: { icon: 'bell-check-outline', tone: 'success' },
  denied: { icon: 'bell-off-outline', tone: 'warning' },
  undetermined: { icon: 'bell-outline', tone: 'info' },
};

export function PermissionCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { linking } = usePlatform();
  const permission = useSelector(selectPermission);
  return (
    <Card>
      <ListRow
        {...PERMISSION_ICONS[permission]}
        title={t(`notifications.permissions.${permission}.title`)}
        subtitle={t(`notifications.permissions.${permission}.description`)}
        style={styles.permissionRow}
      />
      {permission === 'undetermined' ? (
        <Button label={t('notifications.allow')} onPress={() => dispatch(requestNotificationPermission())} />
      ) : (
        <Button
          variant={permission === 'denied' ? 'primary' : 'secondary'}
          icon="cog-outline"
          label={t('notifications.openSystemSettings')}
          onPress={linking.openSettings}
        />
      )}
    </Card>
  );
}
