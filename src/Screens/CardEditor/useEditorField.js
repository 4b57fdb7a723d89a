import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** One form field: react-hook-form's `field` and the translated `error`. */
export function useEditorField(name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const errorKey = fieldState.error?.message;
  return { ...field, error: errorKey && t(`editor.errors.${errorKey}`) };
}
