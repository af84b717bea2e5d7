import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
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
import { EditScopeSheet } from './EditScopeSheet';
import { FormatFields } from './FormatFields';
import { OverviewFields } from './OverviewFields';
import { PaymentMethodFields } from './PaymentMethodFields';
import { PreparationFields } from './PreparationFields';
import { PricingFields } from './PricingFields';
import { RepeatFields } from './RepeatFields';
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
  // A draft stores no recurrence, so a series can only be published.
  const isNewSeries = useWatch({ control: form.control, name: 'intervalWeeks' }) !== null;
  const [isScopeVisible, setIsScopeVisible] = useState(false);

  function returnToHub(classTab: ClassTab, message: string): void {
    navigation.popTo('Tabs', { screen: 'MySpace', params: { role: 'teacher', classTab } });
    showToast('success', message);
  }

  const { submitClass, pendingAction } = useClassSubmission(
    form,
    savedClass?.id,
    ({ id, status, seriesId }) => {
      if (status === 'draft') {
        returnToHub('draft', 'Draft saved');
      } else if (isDraft) {
        returnToHub('published', seriesId ? 'Series published' : 'Class published');
      } else {
        navigation.popTo('Enrollments', { classId: id });
        showToast('success', 'Class updated');
      }
    },
  );
  const isSubmitDisabled = !isOnline || isUploadingPhoto;
  const requestScope = form.handleSubmit(() => setIsScopeVisible(true));

  return (
    <FormProvider {...form}>
      <OfflineBanner detail="Connect to save or publish." />
      <ScrollContent>
        <OverviewFields />
        <ScheduleFields />
        {isDraft && <RepeatFields />}
        <FormatFields />
        <PricingFields isPriceLocked={savedClass?.isPriceLocked ?? false} />
        <PaymentMethodFields />
        <PreparationFields />
        {savedClass?.status === 'draft' && (
          <DeleteDraftButton
            classId={savedClass.id}
            onDeleted={() => returnToHub('draft', 'Draft deleted')}
          />
        )}
      </ScrollContent>
      <StickyFooter>
        <Row gap="md" wrap>
          {!isNewSeries && (
            <LabelButton
              label={isDraft ? 'Save draft' : 'Save changes'}
              variant={isDraft ? 'tint' : 'filled'}
              grow={1}
              isLoading={pendingAction === 'save' || pendingAction === 'saveFollowing'}
              isDisabled={isSubmitDisabled || pendingAction === 'publish'}
              onPress={savedClass?.seriesId ? requestScope : () => submitClass('save')}
            />
          )}
          {isDraft && (
            <LabelButton
              label={isNewSeries ? 'Publish series' : 'Publish'}
              grow={1}
              isLoading={pendingAction === 'publish'}
              isDisabled={isSubmitDisabled || pendingAction === 'save'}
              onPress={() => submitClass('publish')}
            />
          )}
        </Row>
      </StickyFooter>
      {savedClass?.seriesId && (
        <EditScopeSheet
          yogaClass={savedClass}
          isVisible={isScopeVisible}
          onClose={() => setIsScopeVisible(false)}
          onSelect={submitClass}
        />
      )}
      <DiscardChangesGuard />
    </FormProvider>
  );
}
