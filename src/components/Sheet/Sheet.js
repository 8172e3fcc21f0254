import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { styles } from './styles';
import { useIsAppInactive } from './useIsAppInactive';
import { selectIsMember } from '../../store/sessionSlice';
import { SPACING } from '../../theme';
import { IconButton } from '../IconButton/IconButton';
import { SectionHeading } from '../SectionHeading/SectionHeading';

const MAX_HEIGHT_FRACTION = 0.88;

// The library's defaults are English labels and one "adjustable" element that hides the content from VoiceOver.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} {...NOT_ACCESSIBLE} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet, open while it is mounted. It calls `onClose` when the user dismisses it.
 * The enclosing Modal confines screen-reader focus and handles Android's back button.
 */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMember = useSelector(selectIsMember);
  // On iOS, the blur of `screenPrivacy` lies below a Modal.
  const isHidden = useIsAppInactive() && isMember;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          {...NOT_ACCESSIBLE}
          enablePanDownToClose
          overDragResistanceFactor={0}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.xl },
                isHidden && styles.hiddenContent,
              ]}
            >
              <SectionHeading
                title={title}
                action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
              />
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
