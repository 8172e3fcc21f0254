import { formatArticleHtml } from './articleHtml';
import { showToast } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { usePlatform } from '../../hooks/usePlatform';

export function Article({ item }) {
  const { HtmlView, linking } = usePlatform();
  const locale = useLocale();

  function openLink(url) {
    linking.openUrl(url).catch(() => showToast(locale.t('news.linkFailed'), { tone: 'error' }));
  }

  return <HtmlView label={item.title} html={formatArticleHtml(item, locale)} onLinkPress={openLink} />;
}
