import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { styles } from './styles';
import { retryFailedWrites, selectHasFailedWrites } from '../../store/storageStatusSlice';
import { Banner } from '../Banner/Banner';

export function WriteFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!useSelector(selectHasFailedWrites)) return null;
  return (
    <View style={styles.footerColumn}>
      <Banner
        tone="error"
        message={t('common.errors.storageWriteFailed')}
        action={{ label: t('common.retry'), onPress: () => dispatch(retryFailedWrites()) }}
      />
    </View>
  );
}
