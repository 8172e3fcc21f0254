import { createBrowserPlatform } from './createBrowserPlatform';
import App from '../../App';
import { i18n } from '../../src/locales';

// On a phone a covered screen keeps its layout. In a browser the stack collapses it, and FlashList then measures
// its rows as zero high and renders either all of them or none.
const COVERED_SCREEN_CSS = `[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }`;

const platform = createBrowserPlatform();

i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

export function Preview() {
  return (
    <>
      <style>{COVERED_SCREEN_CSS}</style>
      <App platform={platform} />
    </>
  );
}
