import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Article } from './Article';
import { styles } from './styles';
import { EmptyState, OfflineBanner, ResourceView, Screen, ScreenFrame } from '../../components';
import { useNewsItem } from '../../hooks/useNews';
import { isNotFound } from '../../hooks/useResource';

export function NewsDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const resource = useNewsItem(route.params.newsId);
  const title = t('common.tabs.News');

  if (isNotFound(resource)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="newspaper-variant-outline"
          title={t('news.unavailableTitle')}
          message={t('news.unavailableMessage')}
          action={{ label: t('news.allNews'), onPress: () => navigation.popTo('Tabs', { screen: 'News' }) }}
        />
      </Screen>
    );
  }
  if (!resource.data) {
    return (
      <Screen title={title}>
        <ResourceView resource={resource} />
      </Screen>
    );
  }
  // A web view without scripts cannot report its content height, so it fills the screen and scrolls itself.
  return (
    <ScreenFrame title={title}>
      <View style={styles.page}>
        <View style={styles.bannerColumn}>
          <OfflineBanner resource={resource} style={styles.banner} />
        </View>
        <Article item={resource.data} />
      </View>
    </ScreenFrame>
  );
}
