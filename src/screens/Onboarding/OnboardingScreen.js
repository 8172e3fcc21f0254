import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { styles } from './styles';
import { AppText, Button, Card, Icon, Logo } from '../../components';
import { LanguageSelector } from '../../components/LanguageSelector/LanguageSelector';
import { SignInButton } from '../../components/SignInButton/SignInButton';
import { onboardingCompleted } from '../../store/settingsSlice';
import { HEADER_GRADIENT } from '../../theme';

const FEATURE_ICONS = { account: 'wallet-outline', funds: 'chart-line', planning: 'flag-outline' };

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <LinearGradient {...HEADER_GRADIENT} style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.introduction}>
            <Logo size={112} />
            <AppText variant="display" color="onNavy" role="heading" align="center">
              {t('common.appName')}
            </AppText>
            <AppText variant="heading" weight="regular" color="gold" align="center">
              {t('session.tagline')}
            </AppText>
            <View style={styles.features}>
              {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
                <View key={feature} style={styles.feature}>
                  <Icon name={icon} color="gold" />
                  <AppText color="onNavySecondary" style={styles.featureText}>
                    {t(`session.features.${feature}`)}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
          <Card>
            <LanguageSelector />
            <SignInButton />
            <Button
              variant="secondary"
              label={t('session.continueAsGuest')}
              onPress={() => dispatch(onboardingCompleted())}
            />
          </Card>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}
