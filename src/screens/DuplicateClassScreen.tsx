import type { ReactElement } from 'react';
import { ClassForm } from '../components/class-form/ClassForm';
import { createDuplicateFormValues } from '../components/class-form/classFormValues';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetClassQuery } from '../services/api/generatedApi';

export function DuplicateClassScreen({ route }: MainScreenProps<'DuplicateClass'>): ReactElement {
  const query = useGetClassQuery(route.params);
  if (!query.currentData) {
    return (
      <PlaceholderScreen
        title="Duplicate Class"
        query={query}
        errorTitle="We couldn’t load this class"
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Duplicate Class" exit="close" />
      <ClassForm initialValues={createDuplicateFormValues(query.currentData)} />
    </Screen>
  );
}
