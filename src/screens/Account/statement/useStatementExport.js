import { addToDate } from '@banyan/domain/dates';
import { useDispatch } from 'react-redux';

import { renderStatementHtml } from './statementHtml';
import { renderTransactionCsv } from './transactionCsv';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLocale } from '../../../hooks/useLocale';
import { usePlatform } from '../../../hooks/usePlatform';
import { getAllTransactions } from '../../../services/accountService';

/** Returns the two async actions that export `statement`, `{ member, view, periodReturn, funds }`. */
export function useStatementExport(statement) {
  const dispatch = useDispatch();
  const locale = useLocale();
  const { documentExport } = usePlatform();
  const { period, startDate, endDate } = statement.periodReturn;
  const baseFileName = locale.t('statement.fileName', { startDate, endDate });

  async function loadTransactions() {
    const filters = {
      accountNo: statement.view.account?.accountNo,
      // Except for Max, the transactions of startDate are part of the opening value.
      startDate: period === 'Max' ? startDate : addToDate(startDate, { days: 1 }),
      endDate,
    };
    const request = getAllTransactions.initiate(filters, { subscribe: false, forceRefetch: true });
    return [...(await dispatch(request).unwrap())].reverse();
  }

  return {
    pdfExport: useAsyncAction(async () => {
      const html = renderStatementHtml({ ...statement, transactions: await loadTransactions() }, locale);
      await documentExport.sharePdf({ html, fileName: `${baseFileName}.pdf` });
    }),
    csvExport: useAsyncAction(async () => {
      const text = renderTransactionCsv(await loadTransactions(), statement.funds, locale);
      await documentExport.shareCsv({ text, fileName: `${baseFileName}.csv` });
    }),
  };
}
