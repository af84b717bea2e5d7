import { useController, type FieldPath, type FieldPathValue } from 'react-hook-form';
import type { ClassFormValues } from './classFormSchema';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Returns the props that bind a control to a field of the enclosing class form. */
export function useClassField<Name extends FieldPath<ClassFormValues>>(
  name: Name,
): FieldBinding<FieldPathValue<ClassFormValues, Name>> {
  const { field, fieldState } = useController<ClassFormValues, Name>({ name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
