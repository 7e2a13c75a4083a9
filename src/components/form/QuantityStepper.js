import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  MAX_FONT_SCALE,
  palette,
  radius,
  textStyles,
} from '../../styles/theme';
import IconButton from '../view/IconButton';
import Row from '../view/Row';
import BareInput from './BareInput';

// Holds four digits at the default text size.
const INPUT_WIDTH = 52;

/** An integer from `min` to `max`, stepped or typed. `onChange` only receives values in range. */
const QuantityStepper = ({
  value,
  onChange,
  min = 1,
  max,
  label,
  disabled,
}) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const inputWidth =
    INPUT_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  // Text that is not yet a value in range, such as an empty field, shown until the field blurs.
  const [incompleteText, setIncompleteText] = useState(null);

  const changeValue = nextValue => {
    setIncompleteText(null);
    onChange(Math.min(nextValue, max));
  };

  const handleChangeText = text => {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) {
      setIncompleteText(digits);
    } else {
      changeValue(Number(digits));
    }
  };

  return (
    <Row gap="none">
      <IconButton
        icon="minus"
        size={20}
        color="accentForeground"
        label={t('common.quantity.decrease')}
        disabled={disabled || value <= min}
        onPress={() => changeValue(value - 1)}
        style={styles.button}
      />
      <BareInput
        aria-label={label ?? t('common.quantity.label')}
        value={incompleteText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIncompleteText(null)}
        readOnly={disabled}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        style={[styles.input, { width: inputWidth }]}
      />
      <IconButton
        icon="plus"
        size={20}
        color="accentForeground"
        label={t('common.quantity.increase')}
        disabled={disabled || value >= max}
        onPress={() => changeValue(value + 1)}
        style={styles.button}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, backgroundColor: palette.accentSoft },
  input: { ...textStyles.heading, textAlign: 'center' },
});

export default QuantityStepper;
