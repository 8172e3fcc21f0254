import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { DocumentButton } from './DocumentButton';
import { styles } from './styles';
import { IconButton } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { selectDownload } from '../../store/downloadsSlice';
import { selectHasNewEdition, selectSavedCopy } from '../../store/factsheetsSlice';
import { chooseFactsheet, describeFactsheet, getDocumentId } from '../../utils/factsheets';

const COPY_STATUS_TONES = { saved: 'success', downloading: 'info', failed: 'error' };

function selectCopyStatus(state, documentId) {
  if (selectSavedCopy(state, documentId)) return 'saved';
  const download = selectDownload(state, documentId);
  return download && (download.errorCode ? 'failed' : 'downloading');
}

/** `opener` is the result of `useOpenFactsheet`. The screen owns it, because the list recycles its rows. */
export function FundFactsheetRow({ fund, fundName, opener, onShowOptions }) {
  const locale = useLocale();
  const { t, language } = locale;
  const factsheet = chooseFactsheet(fund.latestFactsheets, language);
  const isNew = useSelector((state) => selectHasNewEdition(state, fund));
  const copyStatus = useSelector((state) => factsheet && selectCopyStatus(state, getDocumentId(factsheet)));

  if (!factsheet) {
    return (
      <View style={styles.row}>
        <DocumentButton title={fundName} details={t('factsheets.notAvailable')} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <DocumentButton
        title={fundName}
        details={describeFactsheet(factsheet, locale)}
        badges={[
          isNew && { tone: 'warning', label: t('factsheets.new') },
          copyStatus && {
            tone: COPY_STATUS_TONES[copyStatus],
            label: t(`factsheets.copyStatuses.${copyStatus}`),
          },
        ].filter(Boolean)}
        isPending={opener.pendingFactsheet === factsheet}
        onPress={() => opener.open({ fundId: fund.id, factsheet })}
      />
      <IconButton
        icon="dots-vertical"
        label={t('factsheets.moreOptions', { fundName })}
        onPress={() => onShowOptions(fund.id)}
      />
    </View>
  );
}
