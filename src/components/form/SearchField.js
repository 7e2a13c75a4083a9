import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, radius, spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import IconButton from '../view/IconButton';
import Row from '../view/Row';
import BareInput from './BareInput';

const MAX_SEARCH_LENGTH = 100;

/**
 * Keeps the typed text in its own state, so that a keystroke does not render its parent, and calls
 * `onSearch` after `delayMs` without typing. Change its `key` to apply a new `defaultValue`.
 */
const SearchField = ({
  placeholder,
  defaultValue = '',
  onSearch,
  delayMs = 200,
  trailing,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const timeout = useRef();

  useEffect(() => () => clearTimeout(timeout.current), []);

  const handleChange = nextText => {
    setText(nextText);
    clearTimeout(timeout.current);
    timeout.current = setTimeout(() => onSearch(nextText.trim()), delayMs);
  };

  return (
    <Row style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="foregroundMuted" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={handleChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      <Row gap="none">
        {text !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="foregroundMuted"
            label={t('common.clear')}
            onPress={() => handleChange('')}
          />
        )}
        {trailing}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.canvas,
  },
  input: { flex: 1 },
});

export default SearchField;
