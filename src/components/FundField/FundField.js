import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText, FieldFrame, Icon, Touchable, useFormField } from '..';
import { FundPicker } from './FundPicker';
import { styles } from './styles';
import { styles as formStyles } from '../Form/styles';

/** A fund picker for the Formik field `name`, whose value is a fund ID. `funds` is the result of `useFunds`. */
export function FundField({ name, funds }) {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('funds.fund');
  const fund = funds.findFund(value);
  // A saved record keeps its fund even if the list lacks it.
  const valueText = value && !funds.isLoading ? funds.getFundName(value) : t('funds.chooseFund');

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectFund(fundId) {
    setValue(fundId);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={openPicker}
        style={[formStyles.control, error && formStyles.invalidControl]}
      >
        <View style={styles.value}>
          <AppText variant="heading" weight="regular" color={fund ? 'text' : 'secondary'}>
            {valueText}
          </AppText>
          {fund && (
            <AppText variant="caption" color="secondary">
              {funds.getSchemeName(fund.schemeId)}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <FundPicker funds={funds} fundId={value} onSelect={selectFund} onClose={() => setIsOpen(false)} />
      )}
    </FieldFrame>
  );
}
