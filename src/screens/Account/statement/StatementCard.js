import { AppText, Banner, Button, Card, Columns } from '../../../components';
import { useAccountLabels } from '../../../hooks/useAccountLabels';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocale } from '../../../hooks/useLocale';
import { joinCaption } from '../../../utils/fundLabels';
import { PeriodSelector } from '../PeriodSelector';
import { useStatementExport } from './useStatementExport';

export function StatementCard({ onPeriodChange, ...statement }) {
  const { t, describeError, formatDateRange } = useLocale();
  const { getAccountName } = useAccountLabels();
  const isOnline = useIsOnline();
  const { pdfExport, csvExport } = useStatementExport(statement);
  const { view, periodReturn } = statement;
  const accountName = view.account ? getAccountName(view.account) : t('account.allAccounts');
  const error = pdfExport.error ?? csvExport.error;

  const renderButton = (label, { run, isPending }) => (
    <Button variant="secondary" label={label} disabled={!isOnline} isPending={isPending} onPress={run} />
  );

  return (
    <Card
      title={t('statement.title')}
      subtitle={joinCaption([accountName, formatDateRange(periodReturn.startDate, periodReturn.endDate)])}
    >
      <PeriodSelector
        label={t('statement.period')}
        returns={view.returns}
        period={periodReturn.period}
        onChange={onPeriodChange}
      />
      {error && <Banner tone="error" message={describeError(error)} />}
      <Columns minColumnWidth={150}>
        {renderButton(t('statement.sharePdf'), pdfExport)}
        {renderButton(t('statement.shareCsv'), csvExport)}
      </Columns>
      {!isOnline && (
        <AppText variant="caption" color="secondary">
          {t('statement.offline')}
        </AppText>
      )}
    </Card>
  );
}
