import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useCreateReportMutation, type ReportReason } from '../../services/api/generatedApi';
import type { ReportSubject } from '../../types/reportSubject';
import { getFirstName } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ErrorText } from '../common/ErrorText';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { RadioRow } from '../common/RadioRow';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { StickyFooter } from '../common/StickyFooter';
import { UserAvatar } from '../common/UserAvatar';
import { DiscardChangesGuard } from '../form/DiscardChangesGuard';
import { showServerErrors } from '../form/formErrors';
import { FormTextField } from '../form/FormTextField';
import { createTextSchema } from '../form/textSchema';
import { REASON_OPTIONS } from './reportReasons';

const MAX_DETAILS_LENGTH = 1000;

const reportFormSchema = yup.object({
  reason: yup.string<ReportReason>().required('Choose a reason'),
  details: createTextSchema(0, MAX_DETAILS_LENGTH),
});

function SubjectCard({ author, excerpt }: ReportSubject): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <UserAvatar user={author} />
        <Column flex={1}>
          <AppText variant="bodyStrong">{author.displayName}</AppText>
          {excerpt ? (
            <AppText variant="footnote" color="textSecondary" numberOfLines={3}>
              {excerpt}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

interface ReportFormProps {
  subject: ReportSubject;
  onSent: () => void;
}

export function ReportForm({ subject, onSent }: ReportFormProps): ReactElement {
  const { subjectType, subjectId, author } = subject;
  const [createReport] = useCreateReportMutation();
  const form = useForm({ resolver: yupResolver(reportFormSchema), defaultValues: { details: '' } });

  const submitForm = form.handleSubmit(async (values) => {
    const { error } = await createReport({ newReport: { subjectType, subjectId, ...values } });
    if (error) showServerErrors(form, error);
    else onSent();
  });

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <SubjectCard {...subject} />
        <Controller
          control={form.control}
          name="reason"
          render={({ field, fieldState }) => (
            <Section title="What’s wrong?">
              <ErrorText message={fieldState.error?.message} />
              <Column role="radiogroup">
                <ListCard>
                  {REASON_OPTIONS.map(({ reason, ...content }) => (
                    <RadioRow
                      key={reason}
                      {...content}
                      isSelected={reason === field.value}
                      onPress={() => field.onChange(reason)}
                    />
                  ))}
                </ListCard>
              </Column>
            </Section>
          )}
        />
        <FormTextField
          control={form.control}
          name="details"
          label="Details (optional)"
          hint={`We won’t tell ${getFirstName(author.displayName)} who reported this.`}
          multiline
          characterLimit={MAX_DETAILS_LENGTH}
        />
      </ScrollContent>
      <StickyFooter>
        <LabelButton
          label="Send report"
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </StickyFooter>
      <DiscardChangesGuard />
    </FormProvider>
  );
}
