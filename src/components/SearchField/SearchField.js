import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { Input } from '../Form/Input';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';

const MAX_QUERY_LENGTH = 200;

/** A search Input with a clear button. `label` is also its placeholder. */
export function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('forms.clearSearch')}
      onPress={() => onChange('')}
      style={styles.clearButton}
    />
  );
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon name="magnify" color="secondary" />}
      suffix={value !== '' && clearButton}
    />
  );
}
