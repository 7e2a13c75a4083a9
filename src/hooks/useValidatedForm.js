import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * react-hook-form with a zod schema whose messages are translated text.
 * `showFieldErrors` puts a RequestError's messages beside their fields.
 * `getNextFieldProps(name)` makes a text field's return key focus the field `name`.
 */
const useValidatedForm = (schema, defaultValues) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });

  const showFieldErrors = error =>
    Object.entries(error.fieldErrors ?? {}).forEach(([name, message], index) =>
      form.setError(
        name,
        { type: 'server', message },
        { shouldFocus: index === 0 },
      ),
    );

  const getNextFieldProps = name => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });

  return { ...form, showFieldErrors, getNextFieldProps };
};

export default useValidatedForm;
