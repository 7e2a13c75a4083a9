import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * react-hook-form with a zod schema whose messages are translated text.
 * `showFieldErrors` puts a RequestError's messages beside their fields.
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

  return { ...form, showFieldErrors };
};

export default useValidatedForm;
