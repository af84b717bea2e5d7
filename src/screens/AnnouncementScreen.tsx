import { yupResolver } from '@hookform/resolvers/yup';
import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as yup from 'yup';
import { ClassSummaryRow } from '../components/classes/ClassSummaryRow';
import { Card } from '../components/common/Card';
import { LabelButton } from '../components/common/LabelButton';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { StackHeader } from '../components/common/StackHeader';
import { StickyFooter } from '../components/common/StickyFooter';
import { showToast } from '../components/common/Toast';
import { DiscardChangesGuard } from '../components/form/DiscardChangesGuard';
import { showServerErrors } from '../components/form/formErrors';
import { FormTextField } from '../components/form/FormTextField';
import { createTextSchema } from '../components/form/textSchema';
import { useIsOnline } from '../hooks/useIsOnline';
import type { MainScreenProps } from '../navigation/routeTypes';
import {
  useGetClassQuery,
  useSendAnnouncementMutation,
  type NewAnnouncement,
} from '../services/api/generatedApi';
import { formatCount } from '../utils/textFormat';

const MAX_BODY_LENGTH = 2000;
const announcementSchema = yup.object({ body: createTextSchema(1, MAX_BODY_LENGTH) });

export function AnnouncementScreen({
  route,
  navigation,
}: MainScreenProps<'Announcement'>): ReactElement {
  const { classId } = route.params;
  const isOnline = useIsOnline();
  const yogaClass = useGetClassQuery({ classId }).currentData;
  const [sendAnnouncement] = useSendAnnouncementMutation();
  const [lastAttempt, setLastAttempt] = useState<NewAnnouncement>();
  const form = useForm({ resolver: yupResolver(announcementSchema), defaultValues: { body: '' } });

  const submitForm = form.handleSubmit(async ({ body }) => {
    // A retry keeps its tempId, because the server can have stored a request whose response was lost.
    const newAnnouncement = lastAttempt?.body === body ? lastAttempt : { body, tempId: nanoid() };
    setLastAttempt(newAnnouncement);
    const { data, error } = await sendAnnouncement({ classId, newAnnouncement });
    if (error) {
      showServerErrors(form, error);
    } else if (data.recipientCount === 0) {
      form.setError('body', { message: 'There are no confirmed students to send this to' });
    } else {
      navigation.popTo('Enrollments', { classId });
      showToast('success', `Sent to ${formatCount(data.recipientCount, 'student')}`);
    }
  });

  return (
    <Screen>
      <StackHeader title="Announcement" exit="close" />
      <FormProvider {...form}>
        <OfflineBanner detail="Connect to send." />
        <ScrollContent>
          <Card gap="xl">
            {yogaClass && <ClassSummaryRow yogaClass={yogaClass} />}
            <FormTextField
              control={form.control}
              name="body"
              label="Message"
              hint="Each confirmed student gets it in their chat with you. Only you see their replies."
              multiline
              characterLimit={MAX_BODY_LENGTH}
            />
          </Card>
        </ScrollContent>
        <StickyFooter>
          <LabelButton
            label="Send to all"
            icon="megaphone-outline"
            isLoading={form.formState.isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </StickyFooter>
        <DiscardChangesGuard />
      </FormProvider>
    </Screen>
  );
}
