import { useState, type ReactElement } from 'react';
import { ClassForm } from '../components/class-form/ClassForm';
import { convertToFormValues } from '../components/class-form/classFormValues';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetClassQuery } from '../services/api/generatedApi';

export function EditClassScreen({ route }: MainScreenProps<'EditClass'>): ReactElement {
  const [openedAtMs] = useState(Date.now);
  const query = useGetClassQuery({ classId: route.params.classId });
  const { currentData: yogaClass, fulfilledTimeStamp = 0 } = query;

  // A form filled from the cache could overwrite an edit made on another device.
  if (!yogaClass || fulfilledTimeStamp < openedAtMs) {
    return (
      <PlaceholderScreen
        title="Edit Class"
        query={query}
        errorTitle="We couldn’t load this class"
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Edit Class" exit="close" />
      <ClassForm initialValues={convertToFormValues(yogaClass)} savedClass={yogaClass} />
    </Screen>
  );
}
