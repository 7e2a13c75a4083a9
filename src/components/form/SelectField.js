import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Icon from '../icons/Icon';
import OptionSheet from '../modals/OptionSheet';
import Column from '../view/Column';
import Touchable from '../view/Touchable';
import Typography from '../view/Typography';
import FieldFrame from './FieldFrame';

/** A field that opens an OptionSheet. */
const SelectField = ({
  label,
  options,
  value,
  onChange,
  placeholder,
  error,
  hint,
  disabled,
  fill,
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isOpen}
      fill={fill}
    >
      <Touchable
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        disabled={disabled}
        onPress={handleOpen}
        style={styles.button}
      >
        <Column fill>
          <Typography
            variant="input"
            color={selectedLabel ? 'foreground' : 'foregroundMuted'}
            numberOfLines={1}
          >
            {selectedLabel ?? placeholder}
          </Typography>
        </Column>
        <Icon name="chevron-down" size={22} color="foregroundMuted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.md,
  },
});

export default SelectField;
