import { followsDefaultStrategy } from '@banyan/domain/switchRules';
import { useTranslation } from 'react-i18next';

import { ComparisonCard } from './ComparisonCard';
import { StepScreen } from './StepScreen';
import { listAllocationNames } from './switchForm';
import { AppText, Banner, Card, OptionRow, ResourceView } from '../../components';
import { SwitchSummary } from '../../components/SwitchSummary/SwitchSummary';
import { useResource } from '../../hooks/useResource';
import { previewSwitch } from '../../services/switchService';
import { addFundColors } from '../../utils/allocations';

const DISCLOSURE_NAMES = ['risk', 'prices', 'conservativeFund'];

function DisclosuresCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('disclosures.risk.title')}>
      {DISCLOSURE_NAMES.map((name) => (
        <AppText key={name} variant="caption" color="secondary">
          {t(`disclosures.${name}.text`)}
        </AppText>
      ))}
    </Card>
  );
}

export function ReviewStep({ account, instruction, funds, isAcknowledged, onAcknowledgedChange, onNext }) {
  const { t } = useTranslation();
  const preview = useResource(previewSwitch, instruction);
  const { type, targets } = instruction;
  const coloredFunds = addFundColors(funds, [account.holdings, account.direction, targets]);
  const acknowledgementReason = isAcknowledged ? null : t('switches.review.acknowledgementRequired');

  return (
    <StepScreen
      stepName="review"
      button={{ onPress: onNext }}
      disabledReason={preview.data ? acknowledgementReason : t('switches.review.dealingDateRequired')}
    >
      {followsDefaultStrategy(account) && (
        <Banner
          tone="warning"
          title={t('switches.review.defaultStrategy.title')}
          message={t(`switches.review.defaultStrategy.${type}`)}
        />
      )}
      <ResourceView resource={preview} skeletonCardCount={1}>
        {({ dealingDate, cutoffTime }) => (
          <SwitchSummary fundSwitch={{ ...instruction, accountType: account.type, dealingDate }}>
            <AppText variant="caption" color="secondary">
              {t('switches.review.cutoff', { cutoffTime })}
            </AppText>
          </SwitchSummary>
        )}
      </ResourceView>
      {listAllocationNames(type).map((name) => (
        <ComparisonCard
          key={name}
          title={t(`switches.review.${name}`)}
          before={account[name]}
          after={targets}
          funds={coloredFunds}
        />
      ))}
      <DisclosuresCard />
      <Card isList>
        <OptionRow
          role="checkbox"
          title={t('switches.review.acknowledgement')}
          isChecked={isAcknowledged}
          onPress={() => onAcknowledgedChange(!isAcknowledged)}
        />
      </Card>
    </StepScreen>
  );
}
