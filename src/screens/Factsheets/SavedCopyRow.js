import { View } from 'react-native';

import { DocumentButton } from './DocumentButton';
import { styles } from './styles';
import { Banner } from '../../components';
import { RemoveCopyButton, ShareCopyButton } from '../../components/FactsheetCopy/CopyButtons';
import { DownloadStatus } from '../../components/FactsheetCopy/DownloadStatus';
import { useLocale } from '../../hooks/useLocale';
import { isCopyOutdated } from '../../utils/factsheetCopies';
import { formatFileSize } from '../../utils/factsheets';
import { joinCaption } from '../../utils/fundLabels';

export function SavedCopyRow({ copy, funds, opener, onShowOptions }) {
  const { t, formatDate, localiseField } = useLocale();
  const { fundId, date, language, byteCount } = copy;
  const name = localiseField(copy, 'name');
  return (
    <View>
      <View style={styles.row}>
        <DocumentButton
          title={name}
          details={joinCaption([
            formatDate(date),
            t(`factsheets.languages.${language}`),
            formatFileSize(byteCount),
          ])}
          isPending={opener.pendingFactsheet === copy}
          onPress={() => opener.open({ fundId, factsheet: copy, prefersSavedCopy: true })}
        />
        <ShareCopyButton copy={copy} label={t('factsheets.saved.share', { name })} />
        <RemoveCopyButton copy={copy} label={t('factsheets.saved.removeNamed', { name })} />
      </View>
      <DownloadStatus copy={copy} style={styles.notice} />
      {isCopyOutdated(copy, funds.findFund(fundId)) && (
        <Banner
          tone="warning"
          icon="update"
          message={t('factsheets.saved.newerEdition')}
          action={{ label: t('factsheets.saved.viewNewerEdition'), onPress: () => onShowOptions(fundId) }}
          style={styles.notice}
        />
      )}
    </View>
  );
}
