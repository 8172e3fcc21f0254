import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { AppText, Card, DividedList, ListRow, Screen } from '../../components';
import { BiometricSettingRow } from '../../components/Biometrics/BiometricSettingRow';
import { LanguageSelector } from '../../components/LanguageSelector/LanguageSelector';
import { APP_VERSION } from '../../config/appIdentity';
import { selectIsMember, selectMemberId } from '../../store/sessionSlice';

const LINKS = [
  { routeName: 'NotificationSettings', icon: 'bell-outline' },
  { routeName: 'Alerts', icon: 'bell-ring-outline' },
  { routeName: 'Disclosures', icon: 'file-document-outline' },
];

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const isMember = useSelector(selectIsMember);
  const memberId = useSelector(selectMemberId);
  return (
    <Screen title={t('common.tabs.Me')}>
      <ProfileCard />
      <Card title={t('common.language')}>
        <LanguageSelector />
      </Card>
      <Card isList>
        <DividedList>
          {isMember && <BiometricSettingRow />}
          {LINKS.map(({ routeName, icon }) => (
            <ListRow
              key={routeName}
              icon={icon}
              title={t(`me.links.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </DividedList>
      </Card>
      {memberId && <SignOutButton />}
      <AppText variant="caption" color="secondary" align="center">
        {t('me.version', { version: APP_VERSION })}
      </AppText>
    </Screen>
  );
}
