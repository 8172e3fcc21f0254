import { matchLanguage } from '@banyan/domain/languages';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';

import { styles } from './styles';
import { EmptyState, Logo } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { i18n } from '../../locales';
import { loadStore } from '../../store/loadStore';
import { STARTUP_FONTS } from '../../theme/fonts';
import { ThemeProvider } from '../../theme/ThemeProvider';

function StorageError({ onRetry }) {
  // The chosen language is part of the unreadable state, so the device's language applies.
  const t = i18n.getFixedT(matchLanguage(usePlatform().locale.getLanguageTag()));
  return (
    <View style={styles.column}>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('common.loadFailed')}
        message={t('common.errors.storageReadFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Renders `children` once the stored state and the fonts have loaded. A failed read offers Retry. */
export function StartupGate({ children }) {
  const platform = usePlatform();
  const [areFontsLoaded, fontError] = useFonts(STARTUP_FONTS);
  const [{ store, error }, setResult] = useState({});
  const isSettled = Boolean((store || error) && (areFontsLoaded || fontError));

  const startLoading = useCallback(() => {
    loadStore(platform).then(
      (loadedStore) => setResult({ store: loadedStore }),
      (loadError) => setResult({ error: loadError }),
    );
  }, [platform]);

  useEffect(startLoading, [startLoading]);
  useEffect(() => {
    if (isSettled) platform.splashScreen.hide();
  }, [isSettled, platform]);

  if (isSettled && store) {
    return (
      <Provider store={store}>
        <ThemeProvider>{children}</ThemeProvider>
      </Provider>
    );
  }
  return (
    <View style={styles.splash}>
      <Logo size={140} />
      {isSettled && <StorageError onRetry={startLoading} />}
    </View>
  );
}
