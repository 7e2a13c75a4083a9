import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import BareInput from './BareInput';
import FieldFrame from './FieldFrame';

/**
 * `trailing` is an element inside the outline. With `wrapsText`, a one-line value that is too long
 * continues below instead of scrolling. Other props go to the TextInput.
 */
const TextField = ({
  label,
  error,
  hint,
  isInvalid,
  fill,
  trailing,
  wrapsText,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  const wrappingProps = wrapsText && {
    multiline: true,
    submitBehavior: 'blurAndSubmit',
    // A paste can still hold line breaks.
    onChangeText: text =>
      inputProps.onChangeText(text.replace(/[\r\n]+/g, ' ')),
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isInvalid={isInvalid}
      isFocused={isFocused}
      fill={fill}
    >
      <BareInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          trailing && styles.beforeTrailing,
          inputProps.multiline && styles.multiline,
          wrapsText && styles.wrapping,
        ]}
        {...inputProps}
        {...wrappingProps}
      />
      {trailing}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 14 },
  beforeTrailing: { paddingRight: 0 },
  wrapping: { paddingTop: 14, paddingBottom: 14 },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});

export default TextField;
