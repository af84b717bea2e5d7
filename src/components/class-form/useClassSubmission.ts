import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  useCreateClassMutation,
  usePublishClassMutation,
  useUpdateClassMutation,
  type ClassDetail,
} from '../../services/api/generatedApi';
import { showServerErrors } from '../form/formErrors';
import type { ClassFormValues } from './classFormSchema';
import { convertToClassFields } from './classFormValues';

const FIELD_NAME_BY_PATH = {
  categoryId: 'category',
  startsAt: 'date',
  priceMinor: 'price',
  lat: 'point',
  lng: 'point',
} as const;

type SubmitAction = 'save' | 'publish';

export interface ClassSubmission {
  submitClass: (action: SubmitAction) => Promise<void>;
  pendingAction: SubmitAction | null;
}

export function useClassSubmission(
  form: UseFormReturn<ClassFormValues>,
  initialClassId: string | undefined,
  onSubmitted: (yogaClass: ClassDetail) => void,
): ClassSubmission {
  const [createClass] = useCreateClassMutation();
  const [updateClass] = useUpdateClassMutation();
  const [publishClass] = usePublishClassMutation();
  const [pendingAction, setPendingAction] = useState<SubmitAction | null>(null);
  // A refused Publish leaves a saved draft, which the next attempt must update, not duplicate.
  const [classId, setClassId] = useState(initialClassId);

  async function sendValues(values: ClassFormValues, action: SubmitAction): Promise<void> {
    const fields = convertToClassFields(values);
    let result = await (classId
      ? updateClass({ classId, classChanges: fields })
      : createClass({ newClass: fields }));
    if (result.data) setClassId(result.data.id);
    if (result.data?.status === 'draft' && action === 'publish')
      result = await publishClass({ classId: result.data.id });

    if (result.error) showServerErrors(form, result.error, FIELD_NAME_BY_PATH);
    else onSubmitted(result.data);
  }

  async function submitClass(action: SubmitAction): Promise<void> {
    setPendingAction(action);
    await form.handleSubmit((values) => sendValues(values, action))();
    setPendingAction(null);
  }

  return { submitClass, pendingAction };
}
