import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../styles/theme';
import Column from '../view/Column';
import Row from '../view/Row';
import Typography from '../view/Typography';
import BareInput from './BareInput';
import FieldMessage from './FieldMessage';

export const CODE_LENGTH = 6;

/** Digits entered after a complete `previousCode`, or a pasted whole code, replace it. */
const extractCode = (text, previousCode) => {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : '';
  const isReplacement =
    addedDigits.length >= CODE_LENGTH ||
    (addedDigits !== '' && previousCode.length === CODE_LENGTH);
  return (isReplacement ? addedDigits : digits).slice(0, CODE_LENGTH);
};

/** One transparent input over six cells, so that paste and autofill work. */
const VerificationCodeField = ({ label, value, onChange, error }) => (
  <Column gap="sm">
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.activeCell,
              error && styles.invalidCell,
            ]}
          >
            <Typography variant="titleStrong">{value[index]}</Typography>
          </View>
        ))}
      </Row>
      <BareInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(extractCode(text, value))}
        autoComplete="one-time-code"
        inputMode="numeric"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
    <FieldMessage error={error} />
  </Column>
);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.card,
  },
  activeCell: {
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  invalidCell: { borderColor: palette.statusError },
  input: { color: palette.transparent },
});

export default VerificationCodeField;
