import { useState } from 'react';
import { WebView } from 'react-native-webview';

// The library itself opens any URL outside this list, without calling the handlers below.
const ALL_ORIGINS = ['*'];

/**
 * Shows the document `html` with scripts disabled, and passes each link to `onLinkPress(url)` without loading it.
 * Links should target `_blank`: Android loads any other link itself if JavaScript takes over 250 ms to refuse it.
 */
export function HtmlView({ label, html, onLinkPress }) {
  const [instanceKey, setInstanceKey] = useState(0);
  // The system can end the web view's process while the app is in the background, which leaves it blank.
  const recreateWebView = () => setInstanceKey(instanceKey + 1);

  function handleNavigation({ url }) {
    if (url === 'about:blank') return true;
    onLinkPress(url);
    return false;
  }

  return (
    <WebView
      key={instanceKey}
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigation}
      onOpenWindow={({ nativeEvent }) => onLinkPress(nativeEvent.targetUrl)}
      onContentProcessDidTerminate={recreateWebView}
      onRenderProcessGone={recreateWebView}
    />
  );
}
