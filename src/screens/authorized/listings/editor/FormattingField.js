import { useController } from 'react-hook-form';
import TextField from '../../../../components/form/TextField';

/**
 * A form field that shows how its text was read: on blur, it becomes `formatText(text)` unless
 * that is null. With `hidesMessage`, the parent shows the error.
 */
const FormattingField = ({
  control,
  name,
  formatText,
  hidesMessage,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name });

  const handleBlur = () => {
    const formattedText = formatText?.(field.value);
    if (formattedText && formattedText !== field.value) {
      field.onChange(formattedText);
    }
    field.onBlur();
  };

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={handleBlur}
      isInvalid={fieldState.invalid}
      error={hidesMessage ? undefined : fieldState.error?.message}
      selectTextOnFocus
      enterKeyHint="done"
      {...fieldProps}
    />
  );
};

export default FormattingField;
