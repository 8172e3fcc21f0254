import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { styles } from './styles';
import { AppText, Button } from '../../components';
import { selectHasSessionExpired } from '../../store/sessionSlice';

export function SignInCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  return (
    <View style={[styles.summaryCard, styles.promptCard]}>
      <View>
        <AppText variant="heading" color="onNavy">
          {t(hasSessionExpired ? 'session.expiredPrompt.title' : 'home.memberQuestion')}
        </AppText>
        <AppText variant="caption" color="onNavySecondary">
          {t(hasSessionExpired ? 'home.sessionEnded' : 'session.benefits')}
        </AppText>
      </View>
      <Button variant="gold" label={t('session.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </View>
  );
}
