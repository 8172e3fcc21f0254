import { formatNewsCaption } from '../../components/NewsRow/newsCaption';
import { COLORS, DIMENSIONS, RADII, SPACING } from '../../theme';
import { html, markAsSafe } from '../../utils/html';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src http: https:; style-src 'unsafe-inline'";

// On iOS, `-apple-system-body` follows the system text size. Android's web view scales all text by itself.
const STYLE_ELEMENT = markAsSafe(`<style>
  html { font: -apple-system-body; font-family: -apple-system, Roboto, Arial, sans-serif; -webkit-text-size-adjust: 100%; }
  body {
    box-sizing: border-box; max-width: ${DIMENSIONS.contentMaxWidth}px; margin: 0 auto;
    padding: ${RADII.header + SPACING.xl}px ${SPACING.lg}px ${SPACING.xxl}px;
    color: ${COLORS.text}; background: ${COLORS.card}; line-height: 1.65; overflow-wrap: break-word;
  }
  h1, h2, h3, h4, h5, h6 { margin: 1.5em 0 0.5em; color: ${COLORS.navyDark}; font-size: 1em; line-height: 1.3; }
  h1 { margin: ${SPACING.xs}px 0 0; font-size: 1.5em; }
  h2 { font-size: 1.125em; }
  a { color: ${COLORS.navy}; }
  ul, ol { padding-left: 1.5em; }
  li + li { margin-top: ${SPACING.xs}px; }
  figure { margin: 0; }
  img { display: block; max-width: 100%; margin: 1em auto; border-radius: ${RADII.control}px; background: ${COLORS.tile}; }
  blockquote { margin: 1em 0; padding-left: ${SPACING.lg}px; border-left: 3px solid ${COLORS.goldFill}; }
  table { display: block; margin: 1em 0; overflow-x: auto; border-collapse: collapse; font-size: 0.875em; }
  th, td { padding: ${SPACING.sm}px ${SPACING.md}px; border-bottom: 1px solid ${COLORS.divider}; text-align: left; }
  th { background: ${COLORS.tile}; }
  header { margin-bottom: 1em; }
  small, figcaption, footer, img { color: ${COLORS.secondary}; font-size: 0.8125em; }
  hr, footer { margin-top: ${SPACING.xl}px; padding-top: ${SPACING.md}px; border: 0; border-top: 1px solid ${COLORS.divider}; }
</style>`);

/** Returns the HTML document of a news `item`, whose body the server has sanitised. */
export function formatArticleHtml(item, locale) {
  const { t, language } = locale;
  const fallbackNotice = item.lang === language ? '' : ` · ${t('news.englishOnly')}`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <base target="_blank" />
        <title>${item.title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <small>${formatNewsCaption(item, locale)}${fallbackNotice}</small>
          <h1 lang="${item.lang}">${item.title}</h1>
        </header>
        <main lang="${item.lang}">${markAsSafe(item.body)}</main>
        ${item.category === 'market' ? html`<footer>${t('news.disclaimer')}</footer>` : ''}
      </body>
    </html>`.toString();
}
