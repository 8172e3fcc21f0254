import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';

import { ListRow } from '..';
import { formatNewsCaption } from './newsCaption';
import { styles } from './styles';
import { useLocale } from '../../hooks/useLocale';

export function NewsRow({ item }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, title, imageUrl } = item;
  return (
    <ListRow
      title={title}
      subtitle={formatNewsCaption(item, locale)}
      trailing={
        imageUrl !== null && (
          <Image source={imageUrl} recyclingKey={id} accessibilityLabel="" style={styles.thumbnail} />
        )
      }
      onPress={() => navigation.navigate('NewsDetail', { newsId: id })}
    />
  );
}
