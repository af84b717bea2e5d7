import type { ReactElement } from 'react';
import { ClassForm } from '../components/class-form/ClassForm';
import { createDefaultFormValues } from '../components/class-form/classFormValues';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { useCurrentUser } from '../contexts/CurrentUserContext';

export function CreateClassScreen(): ReactElement {
  const teacher = useCurrentUser();
  return (
    <Screen>
      <StackHeader title="Create Class" exit="close" />
      <ClassForm initialValues={createDefaultFormValues(teacher)} />
    </Screen>
  );
}
