import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Card, ListRow } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { selectIsMember, selectMemberId } from '../../store/sessionSlice';

export function ProfileCard() {
  const { t, localiseField } = useLocale();
  const navigation = useNavigation();
  const isMember = useSelector(selectIsMember);
  const memberId = useSelector(selectMemberId);
  const member = useAccount().data?.member;
  return (
    <Card isList>
      {isMember ? (
        <ListRow
          icon="account"
          title={member ? localiseField(member, 'name') : t('me.schemeMember')}
          subtitle={t('me.memberId', { memberId })}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <ListRow
          icon="login"
          title={t('session.signIn')}
          subtitle={t('session.benefits')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
