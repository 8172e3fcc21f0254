import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { styles } from './styles';
import { MAX_FONT_SCALE } from '../../hooks/useFontScale';
import { recordActivity } from '../../store/sessionExpiry';
import { COLORS } from '../../theme';
import { AppText } from '../AppText/AppText';

const renderAffix = (affix) =>
  typeof affix === 'string' ? <AppText color="secondary">{affix}</AppText> : affix;

/** An outlined TextInput. `prefix` and `suffix` are text or elements; `label` is read by screen readers. */
export function Input({ label, prefix, suffix, isInvalid, style, onChangeText, onBlur, ...inputProps }) {
  const dispatch = useDispatch();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.control, isFocused && styles.focusedControl, isInvalid && styles.invalidControl, style]}
    >
      {renderAffix(prefix)}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.secondary}
        style={styles.input}
        onChangeText={(text) => {
          // Typing produces no touch events in the app's window.
          dispatch(recordActivity());
          onChangeText(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {renderAffix(suffix)}
    </View>
  );
}
