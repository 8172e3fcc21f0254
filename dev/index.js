import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

async function startPreview() {
  // Skia's modules read the CanvasKit global when they are first evaluated.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { Preview } = require('./browser/Preview');
  registerRootComponent(Preview);
}

// In the sign-in popup, this page only passes the redirect to the window that opened it.
if (!window.opener || maybeCompleteAuthSession().type !== 'success') startPreview();
