import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { styles } from './styles';
import { WriteFailureBanner } from './WriteFailureBanner';

/** The fixed parts of a screen: the header with `actions` and `headerContent`, and the `footer`. */
export function ScreenFrame({ title, titleIcon, actions, headerContent, footer, children }) {
  const isTab = useNavigation().getState().type === 'tab';
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <ScreenHeader title={title} titleIcon={titleIcon} actions={actions} hasBackButton={!isTab}>
        {headerContent}
      </ScreenHeader>
      <View style={styles.body}>{children}</View>
      <WriteFailureBanner />
      <View style={[footer && styles.footer, { paddingBottom: isTab ? 0 : insets.bottom }]}>
        {footer && <View style={styles.footerColumn}>{footer}</View>}
      </View>
    </View>
  );
}
