import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { STEP_NAMES } from './switchForm';
import { AllocationBar, AppText, Button, Screen } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { COLORS } from '../../theme';

/**
 * The frame of the step `stepName`. `button` holds the props of its Button, which `disabledReason` or being
 * offline disables. `indicator` is in the fixed header, where the keyboard cannot cover it.
 */
export function StepScreen({ stepName, indicator, button, disabledReason, children }) {
  const { t } = useTranslation();
  const reason = useIsOnline() ? disabledReason : t('account.switchDisabled.offline');
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  const segments = STEP_NAMES.map((_, index) => ({
    value: 1,
    color: index < stepNumber ? COLORS.gold : COLORS.onNavySurface,
  }));

  return (
    <Screen
      title={t('account.switchFunds')}
      headerContent={
        <View style={styles.stepHeader}>
          <View style={styles.inline}>
            <View style={styles.fill}>
              <AppText variant="caption" color="onNavySecondary">
                {t('switches.stepProgress', { stepNumber, stepCount: STEP_NAMES.length })}
              </AppText>
              <AppText variant="heading" color="onNavy" role="heading" aria-level={2}>
                {t(`switches.${stepName}.title`)}
              </AppText>
            </View>
            {indicator}
          </View>
          <AllocationBar segments={segments} />
        </View>
      }
      footer={
        <>
          {reason && (
            <AppText variant="caption" color="secondary" align="center">
              {reason}
            </AppText>
          )}
          <Button label={t('switches.next')} disabled={Boolean(reason)} {...button} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
