import { findTypeError, SWITCH_TYPES } from '@banyan/domain/switchRules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccountCard } from './AccountCard';
import { StepScreen } from './StepScreen';
import { Card, DiscardGuard, DividedList, EmptyState, OptionRow } from '../../components';
import { useLocale } from '../../hooks/useLocale';

const TYPE_ICONS = { rebalance: 'scale-balance', direction: 'sign-direction', both: 'swap-horizontal' };

function PendingSwitchNotice({ fundSwitch: { ref, status, dealingDate } }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="progress-clock"
      tone="warning"
      title={t('switches.pending.title')}
      message={t(`switches.pending.${status}`, { ref, date: formatDate(dealingDate) })}
      action={{
        label: t('switches.pending.view'),
        variant: 'secondary',
        onPress: () => navigation.navigate('SwitchDetail', { switchRef: ref }),
      }}
    />
  );
}

function TypeOptions({ availableTypes, selectedType, onChange }) {
  const { t } = useTranslation();
  const title = t('switches.type.question');
  return (
    <Card title={title} role="radiogroup" aria-label={title} isList>
      <DividedList>
        {SWITCH_TYPES.map((type) => {
          const isAvailable = availableTypes.includes(type);
          return (
            <OptionRow
              key={type}
              icon={TYPE_ICONS[type]}
              tone={isAvailable ? 'info' : 'neutral'}
              title={t(`switches.types.${type}.title`)}
              subtitle={t(isAvailable ? `switches.types.${type}.description` : 'switches.type.noHoldings')}
              isChecked={isAvailable && type === selectedType}
              disabled={!isAvailable}
              onPress={() => onChange(type)}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}

export function TypeStep({
  accounts,
  account,
  instruction,
  funds,
  pendingSwitch,
  onAccountChange,
  onTypeChange,
  onNext,
}) {
  const { t } = useTranslation();
  const availableTypes = SWITCH_TYPES.filter((type) => !findTypeError(type, account));
  const typeReason = availableTypes.includes(instruction.type) ? null : t('switches.type.required');

  return (
    <StepScreen
      stepName="type"
      button={{ onPress: onNext }}
      disabledReason={pendingSwitch ? t('switches.pending.rule') : typeReason}
    >
      <AccountCard accounts={accounts} account={account} funds={funds} onChange={onAccountChange} />
      {pendingSwitch ? (
        <PendingSwitchNotice fundSwitch={pendingSwitch} />
      ) : (
        <TypeOptions
          availableTypes={availableTypes}
          selectedType={instruction.type}
          onChange={onTypeChange}
        />
      )}
      {!pendingSwitch && <DiscardGuard />}
    </StepScreen>
  );
}
