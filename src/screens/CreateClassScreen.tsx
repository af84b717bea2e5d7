import type { ReactElement } from 'react';
import { ClassForm } from '../components/class-form/ClassForm';
import { createDefaultFormValues } from '../components/class-form/classFormValues';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { useGetPayoutsQuery } from '../services/api/generatedApi';

export function CreateClassScreen(): ReactElement {
  const query = useGetPayoutsQuery();
  if (!query.data) {
    return (
      <PlaceholderScreen
        title="Create Class"
        query={query}
        errorTitle="We couldn’t open the form"
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Create Class" exit="close" />
      <ClassForm initialValues={createDefaultFormValues(query.data)} />
    </Screen>
  );
}
