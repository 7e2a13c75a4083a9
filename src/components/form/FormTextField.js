import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to a form. A failed submit focuses, and so scrolls to, the first error. */
const FormTextField = ({ control, name, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormTextField;
