import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsUploadingPhoto } from '../../hooks/useIsUploadingPhoto';
import type { ClassTab } from '../../navigation/routeTypes';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassDetail } from '../../services/api/generatedApi';
import { LabelButton } from '../common/LabelButton';
import { Row } from '../common/Layout';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScrollContent } from '../common/ScrollContent';
import { StickyFooter } from '../common/StickyFooter';
import { showToast } from '../common/Toast';
import { DiscardChangesGuard } from '../form/DiscardChangesGuard';
import { classFormSchema, type ClassFormValues } from './classFormSchema';
import { DeleteDraftButton } from './DeleteDraftButton';
import { FormatFields } from './FormatFields';
import { OverviewFields } from './OverviewFields';
import { PaymentMethodFields } from './PaymentMethodFields';
import { PricingFields } from './PricingFields';
import { ScheduleFields } from './ScheduleFields';
import { useClassSubmission } from './useClassSubmission';

interface ClassFormProps {
  initialValues: ClassFormValues;
  /** The class being edited. Omitted for a new one. */
  savedClass?: ClassDetail;
}

export function ClassForm({ initialValues, savedClass }: ClassFormProps): ReactElement {
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useForm<ClassFormValues>({
    resolver: yupResolver(classFormSchema),
    defaultValues: initialValues,
  });
  const isDraft = !savedClass || savedClass.status === 'draft';

  function returnToHub(classTab: ClassTab, message: string): void {
    navigation.popTo('Tabs', { screen: 'MySpace', params: { role: 'teacher', classTab } });
    showToast('success', message);
  }

  const { submitClass, pendingAction } = useClassSubmission(
    form,
    savedClass?.id,
    ({ id, status }) => {
      if (status === 'draft') returnToHub('draft', 'Draft saved');
      else if (isDraft) returnToHub('published', 'Class published');
      else {
        navigation.popTo('Enrollments', { classId: id });
        showToast('success', 'Class updated');
      }
    },
  );
  const isBlocked = !isOnline || isUploadingPhoto;

  return (
    <FormProvider {...form}>
      <OfflineBanner detail="Connect to save or publish." />
      <ScrollContent>
        <OverviewFields />
        <ScheduleFields />
        <FormatFields />
        <PricingFields isPriceLocked={savedClass?.isPriceLocked ?? false} />
        <PaymentMethodFields />
        {savedClass?.status === 'draft' && (
          <DeleteDraftButton
            classId={savedClass.id}
            onDeleted={() => returnToHub('draft', 'Draft deleted')}
          />
        )}
      </ScrollContent>
      <StickyFooter>
        <Row gap="md" wrap>
          <LabelButton
            label={isDraft ? 'Save draft' : 'Save changes'}
            variant={isDraft ? 'tint' : 'filled'}
            grow={1}
            isLoading={pendingAction === 'save'}
            isDisabled={isBlocked || pendingAction === 'publish'}
            onPress={() => submitClass('save')}
          />
          {isDraft && (
            <LabelButton
              label="Publish"
              grow={1}
              isLoading={pendingAction === 'publish'}
              isDisabled={isBlocked || pendingAction === 'save'}
              onPress={() => submitClass('publish')}
            />
          )}
        </Row>
      </StickyFooter>
      <DiscardChangesGuard />
    </FormProvider>
  );
}
