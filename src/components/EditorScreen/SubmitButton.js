import { useFormikContext } from 'formik';
import { Keyboard, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText/AppText';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';

/**
 * Submits a Formik form from a screen's footer. It reports invalid fields, which may be out of view, and
 * `status.error`. With `disabledReason` it is disabled, and shows that text.
 */
export function SubmitButton({ label, disabledReason }) {
  const { t, describeError } = useLocale();
  const { submitForm, submitCount, isSubmitting, isValid, status } = useFormikContext();

  function handlePress() {
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <>
      {disabledReason && <Banner tone="warning" message={disabledReason} />}
      {!disabledReason && status?.error && <Banner tone="error" message={describeError(status.error)} />}
      {submitCount > 0 && !isValid && (
        <View aria-live="polite" collapsable={false}>
          <AppText variant="caption" color="loss" align="center">
            {t('forms.checkFields')}
          </AppText>
        </View>
      )}
      <Button
        label={label}
        disabled={Boolean(disabledReason)}
        isPending={isSubmitting}
        onPress={handlePress}
      />
    </>
  );
}
