import { findSwitchError, isTargetPercent, sumTargets, TARGET_TOTAL } from '@banyan/domain/switchRules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepScreen } from './StepScreen';
import { styles } from './styles';
import { listAllocationNames } from './switchForm';
import { TargetRow } from './TargetRow';
import { AppText, Card, DividedList, Icon } from '../../components';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { findPercent } from '../../utils/allocations';

function SumIndicator({ total }) {
  const { t } = useTranslation();
  const totalText = `${total}/${TARGET_TOTAL}`;
  useVoiceOverAnnouncement(`${t('switches.targets.total')} ${totalText}`);
  return (
    <View accessible role="status" aria-live="polite">
      <AppText variant="caption" color="onNavySecondary" align="right">
        {t('switches.targets.total')}
      </AppText>
      <View style={styles.sum}>
        {total === TARGET_TOTAL && <Icon name="check-circle" color="gold" size={18} />}
        <AppText variant="heading" color="gold">
          {totalText}
        </AppText>
      </View>
    </View>
  );
}

export function TargetsStep({ account, instruction, funds, schemeFundIds, onNext }) {
  const { t } = useTranslation();
  const total = sumTargets(instruction.targets.filter(({ percent }) => isTargetPercent(percent)));
  const errorCode = findSwitchError(instruction, { account, schemeFundIds });
  const reasonKey = errorCode === 'switchTotalInvalid' && total > TARGET_TOTAL ? 'totalExceeded' : errorCode;

  const rows = schemeFundIds.map((fundId) => ({
    fundId,
    currentShares: listAllocationNames(instruction.type)
      .map((allocationName) => ({ allocationName, percent: findPercent(account[allocationName], fundId) }))
      .filter(({ percent }) => percent !== undefined),
  }));
  const rowsByGroup = {
    currentFunds: rows.filter(({ currentShares }) => currentShares.length > 0),
    availableFunds: rows.filter(({ currentShares }) => currentShares.length === 0),
  };

  return (
    <StepScreen
      stepName="targets"
      indicator={<SumIndicator total={total} />}
      button={{ onPress: onNext }}
      disabledReason={
        reasonKey && t(`switches.targets.errors.${reasonKey}`, { difference: Math.abs(TARGET_TOTAL - total) })
      }
    >
      <AppText color="secondary">{t('switches.targets.instructions')}</AppText>
      {Object.entries(rowsByGroup).map(
        ([groupName, groupRows]) =>
          groupRows.length > 0 && (
            <Card key={groupName} title={t(`switches.targets.${groupName}`)} isList>
              <DividedList>
                {groupRows.map((row) => (
                  <TargetRow key={row.fundId} {...row} funds={funds} />
                ))}
              </DividedList>
            </Card>
          ),
      )}
    </StepScreen>
  );
}
