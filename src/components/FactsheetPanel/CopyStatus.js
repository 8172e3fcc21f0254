import { useSelector } from 'react-redux';

import { Banner } from '..';
import { useLocale } from '../../hooks/useLocale';
import { selectSavedCopies } from '../../store/factsheetsSlice';
import { findOutdatedCopy } from '../../utils/factsheetCopies';

/** Says that the document `documentId` is saved, or else offers an older saved copy of `fund`'s factsheet. */
export function CopyStatus({ fund, documentId, onOpen }) {
  const { t, formatDate } = useLocale();
  const copies = useSelector(selectSavedCopies);
  if (copies.some(({ id }) => id === documentId)) {
    return <Banner tone="success" message={t('factsheets.saved.confirmation')} />;
  }
  const outdatedCopy = findOutdatedCopy(copies, fund);
  if (!outdatedCopy) return null;
  return (
    <Banner
      message={t('factsheets.saved.olderCopy', { date: formatDate(outdatedCopy.date) })}
      action={{
        label: t('factsheets.saved.openOlderCopy'),
        onPress: () => onOpen(outdatedCopy, { prefersSavedCopy: true }),
      }}
    />
  );
}
