import { isTargetPercent } from '@banyan/domain/switchRules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { parsePercent } from './switchForm';
import { AppText, Input, useFormField } from '../../components';
import { useFontScale } from '../../hooks/useFontScale';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { describeRiskClass } from '../../utils/fundLabels';

const INPUT_WIDTH = 84;
const MAX_TEXT_LENGTH = 8;

/** `currentShares` is `[{ allocationName, percent }]`, for each allocation of the account that has the fund. */
export function TargetRow({ fundId, currentShares, funds }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  // One field holds every text, because Formik would read a dot or a bracket in a fund ID as a path.
  const { value: percentTexts, setValue } = useFormField('percentTexts');
  const isInvalid = !isTargetPercent(parsePercent(percentTexts[fundId]));
  useVoiceOverAnnouncement(isInvalid && t('switches.targets.wholeNumber'));
  const fundName = funds.getFundName(fundId);
  const detailLines = [
    describeRiskClass(funds.findFund(fundId), t),
    ...currentShares.map(({ allocationName, percent }) =>
      t(`account.currentShare.${allocationName}`, { percent }),
    ),
  ];

  return (
    <View style={styles.targetRow}>
      <View style={styles.inline}>
        <View style={styles.fill}>
          <AppText variant="label">{fundName}</AppText>
          <AppText variant="caption" color="secondary">
            {detailLines.join('\n')}
          </AppText>
        </View>
        <Input
          label={fundName}
          value={percentTexts[fundId] ?? ''}
          placeholder="0"
          suffix="%"
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={MAX_TEXT_LENGTH}
          isInvalid={isInvalid}
          onChangeText={(text) => setValue({ ...percentTexts, [fundId]: text })}
          style={{ width: INPUT_WIDTH * fontScale }}
        />
      </View>
      {isInvalid && (
        <AppText variant="caption" color="loss" role="alert" align="right">
          {t('switches.targets.wholeNumber')}
        </AppText>
      )}
    </View>
  );
}
