import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { getFieldErrorMessage, type RequestError } from '../../services/api/errorMessages';
import { formatCalendarDate } from '../../utils/dateFormat';
import { showErrorToast, showToast } from '../common/Toast';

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

  const blockingDate = 'blockingDate' in error ? error.blockingDate : undefined;
  const dateText = blockingDate && formatCalendarDate(blockingDate, 'shortDate');
  let hasFieldError = false;
  for (const [path, code] of Object.entries(fieldErrors ?? {})) {
    const name = fieldNameByPath[path] ?? path;
    if (!isFieldName(name)) continue;
    const message = (dateText ? `${dateText}: ` : '') + getFieldErrorMessage(code);
    form.setError(name, { message }, { shouldFocus: !hasFieldError });
    hasFieldError = true;
  }
  if (dateText) {
    showToast('danger', 'No classes were changed', `The class on ${dateText} blocks this edit.`);
  } else if (!hasFieldError) {
    showErrorToast('We couldn’t save this', error);
  }
}
