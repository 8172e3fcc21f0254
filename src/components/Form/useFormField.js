import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

/** Binds to the Formik field `name`. A schema's message is a translation key, or `{ key, values }`. */
export function useFormField(name) {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return {
    value,
    setValue,
    markTouched: () => setTouched(true),
    error: touched && error ? t(error.key ?? error, error.values) : undefined,
  };
}
