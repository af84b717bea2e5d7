import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { getFieldErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { showErrorToast } from '../common/Toast';

/**
 * Shows the server's field errors under their fields, and any other error in a toast.
 * `fieldNameByPath` covers the request fields that the form names differently.
 */
export function showServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: RequestError,
  fieldNameByPath: Record<string, Path<Values>> = {},
): void {
  const isFieldName = (name: string): name is Path<Values> =>
    get(form.getValues(), name) !== undefined;
  const fieldErrors = 'fieldErrors' in error ? error.fieldErrors : undefined;

  let hasFieldError = false;
  for (const [path, code] of Object.entries(fieldErrors ?? {})) {
    const name = fieldNameByPath[path] ?? path;
    if (!isFieldName(name)) continue;
    form.setError(name, { message: getFieldErrorMessage(code) }, { shouldFocus: !hasFieldError });
    hasFieldError = true;
  }
  if (!hasFieldError) showErrorToast('We couldn’t save this', error);
}
