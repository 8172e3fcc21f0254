import { matchLanguage } from '@banyan/domain/languages';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './ErrorBoundary';
import { SplashView } from './SplashView';
import { usePlatform } from '../../hooks/usePlatform';
import { loadStore } from '../../store/loadStore';
import { STARTUP_FONTS } from '../../theme/fonts';
import { ThemeProvider } from '../../theme/ThemeProvider';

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

  if (!isSettled) return <SplashView />;
  if (error) {
    // The chosen language is part of the unreadable state, so the device's language applies.
    const language = matchLanguage(platform.locale.getLanguageTag());
    return <SplashView errorCode="storageReadFailed" language={language} onRetry={startLoading} />;
  }
  return (
    <Provider store={store}>
      <ThemeProvider>
        <ErrorBoundary>{children}</ErrorBoundary>
      </ThemeProvider>
    </Provider>
  );
}
