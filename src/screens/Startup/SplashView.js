import { View } from 'react-native';

import { styles } from './styles';
import { EmptyState, Logo } from '../../components';
import { i18n } from '../../locales';

/** Continues the native splash screen. With `errorCode`, it shows that error in `language`, with Retry. */
export function SplashView({ errorCode, language = i18n.language, onRetry }) {
  const t = i18n.getFixedT(language);
  return (
    <View style={styles.splash}>
      <Logo size={140} />
      {errorCode && (
        <View style={styles.column}>
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={t('common.loadFailed')}
            message={t(`common.errors.${errorCode}`)}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        </View>
      )}
    </View>
  );
}
