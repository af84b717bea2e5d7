import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useIsUploadingPhoto } from '../../hooks/useIsUploadingPhoto';
import type { RequestError } from '../../services/api/errorMessages';
import {
  useUpdateMeMutation,
  useUpdateTeacherProfileMutation,
} from '../../services/api/generatedApi';
import { LabelButton } from '../common/LabelButton';
import { ScrollContent } from '../common/ScrollContent';
import { StickyFooter } from '../common/StickyFooter';
import { DiscardChangesGuard } from '../form/DiscardChangesGuard';
import { showServerErrors } from '../form/formErrors';
import { IdentityFields } from './IdentityFields';
import {
  createProfileFormValues,
  createUserChanges,
  profileFormSchema,
  type ProfileFormValues,
} from './profileFormValues';
import { SocialLinkFields } from './SocialLinkFields';
import { TeachingFields } from './TeachingFields';

interface ProfileFormProps {
  submitLabel: string;
  onSaved?: () => void;
  /** Shown after the last field. */
  children?: ReactNode;
}

export function ProfileForm({ submitLabel, onSaved, children }: ProfileFormProps): ReactElement {
  const user = useCurrentUser();
  const isUploadingPhoto = useIsUploadingPhoto();
  const [updateMe] = useUpdateMeMutation();
  const [updateTeacherProfile] = useUpdateTeacherProfileMutation();
  const form = useForm<ProfileFormValues>({
    resolver: yupResolver(profileFormSchema),
    defaultValues: createProfileFormValues(user),
  });

  // The user is saved last: that completes the profile, which removes Profile Setup.
  async function saveProfile(values: ProfileFormValues): Promise<RequestError | undefined> {
    if (values.isTeacher) {
      const body = { styles: values.styles, yearsExperience: Number(values.yearsExperience) };
      const { error } = await updateTeacherProfile({ body });
      if (error) return error;
    }
    return (await updateMe({ body: createUserChanges(values) })).error;
  }

  const submitForm = form.handleSubmit(async (values) => {
    const error = await saveProfile(values);
    if (error) showServerErrors(form, error);
    else onSaved?.();
  });

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <IdentityFields />
        <TeachingFields />
        <SocialLinkFields />
        {children}
      </ScrollContent>
      <StickyFooter>
        <LabelButton
          label={submitLabel}
          isLoading={form.formState.isSubmitting}
          isDisabled={isUploadingPhoto}
          onPress={submitForm}
        />
      </StickyFooter>
      <DiscardChangesGuard />
    </FormProvider>
  );
}
