import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Banner, IconButton, ProgressBar } from '..';
import { styles } from './styles';
import { selectDownload } from '../../store/downloadsSlice';
import { cancelDownload, saveCopy, shareCopy } from '../../store/factsheetCopyThunks';
import { formatFileSize } from '../../utils/factsheets';

const THUNKS_BY_PURPOSE = { save: saveCopy, share: shareCopy };

/** The progress of the download of `copy` with Cancel, or its failure with Retry. */
export function DownloadStatus({ copy, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const download = useSelector((state) => selectDownload(state, copy.id));
  if (!download) return null;

  const { downloadedBytes, errorCode, purpose } = download;
  if (errorCode) {
    return (
      <Banner
        tone="error"
        message={t(`factsheets.errors.${errorCode}`)}
        action={{ label: t('common.retry'), onPress: () => dispatch(THUNKS_BY_PURPOSE[purpose](copy)) }}
        style={style}
      />
    );
  }
  return (
    <View style={[styles.download, style]}>
      <View style={styles.progress}>
        <AppText variant="caption" color="secondary">
          {t('factsheets.download.progress', {
            downloadedSize: formatFileSize(downloadedBytes),
            totalSize: formatFileSize(copy.byteCount),
          })}
        </AppText>
        <ProgressBar
          label={t('factsheets.copyStatuses.downloading')}
          percent={Math.min(100, (downloadedBytes / copy.byteCount) * 100)}
        />
      </View>
      <IconButton
        icon="close"
        label={t('factsheets.download.cancel')}
        onPress={() => cancelDownload(copy.id)}
      />
    </View>
  );
}
