import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { RequestError } from '../../services/api/errorMessages';
import {
  useCreateClassMutation,
  usePublishClassMutation,
  usePublishSeriesMutation,
  useUpdateClassMutation,
  useUpdateFollowingClassesMutation,
  type ClassDetail,
} from '../../services/api/generatedApi';
import { showServerErrors } from '../form/formErrors';
import type { ClassFormValues } from './classFormSchema';
import { convertToClassFields, convertToNewSeries } from './classFormValues';

const FIELD_NAME_BY_PATH = {
  categoryId: 'category',
  startsAt: 'date',
  priceMinor: 'price',
  lat: 'point',
  lng: 'point',
} as const;

export type SubmitAction = 'save' | 'saveFollowing' | 'publish';

type ClassResult =
  { data: ClassDetail; error?: undefined } | { data?: undefined; error: RequestError };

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
  const [publishSeries] = usePublishSeriesMutation();
  const [updateFollowingClasses] = useUpdateFollowingClassesMutation();
  const [pendingAction, setPendingAction] = useState<SubmitAction | null>(null);
  // A refused Publish leaves a saved draft, which the next attempt must update, not duplicate.
  const [savedDraft, setSavedDraft] = useState<{ data: ClassDetail; fieldsJson: string }>();
  const classId = savedDraft?.data.id ?? initialClassId;

  async function saveValues(values: ClassFormValues, action: SubmitAction): Promise<ClassResult> {
    const fields = convertToClassFields(values);
    const fieldsJson = JSON.stringify(fields);
    // After a lost response the draft can be a series' first class, which saving again would move.
    if (action === 'publish' && savedDraft?.fieldsJson === fieldsJson) {
      return { data: savedDraft.data };
    }
    const updateClasses = action === 'saveFollowing' ? updateFollowingClasses : updateClass;
    const result = await (classId
      ? updateClasses({ classId, classChanges: fields })
      : createClass({ newClass: fields }));
    if (result.data) setSavedDraft({ data: result.data, fieldsJson });
    return result;
  }

  async function sendValues(values: ClassFormValues, action: SubmitAction): Promise<void> {
    let result = await saveValues(values, action);
    if (result.data?.status === 'draft' && action === 'publish') {
      const draftId = result.data.id;
      const newSeries = convertToNewSeries(values);
      result = await (newSeries
        ? publishSeries({ classId: draftId, newSeries })
        : publishClass({ classId: draftId }));
    }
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
