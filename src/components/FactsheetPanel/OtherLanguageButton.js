import { TextButton } from '..';
import { useLocale } from '../../hooks/useLocale';
import { chooseFactsheet, formatFileSize } from '../../utils/factsheets';

/** Opens `edition` in the language that is not the app's. An edition in one language needs no button. */
export function OtherLanguageButton({ edition, pendingFactsheet, onOpen }) {
  const { t, language, formatDate } = useLocale();
  const factsheet = edition.find((candidate) => candidate !== chooseFactsheet(edition, language));
  if (!factsheet) return null;
  const label = t(`factsheets.versions.${factsheet.language}`);
  const isPending = factsheet === pendingFactsheet;
  return (
    <TextButton
      icon={isPending ? 'timer-sand' : 'translate'}
      label={label}
      aria-label={[label, formatDate(factsheet.date), formatFileSize(factsheet.byteCount)].join(', ')}
      aria-busy={isPending}
      onPress={() => onOpen(factsheet)}
    />
  );
}
