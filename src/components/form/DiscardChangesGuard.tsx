import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Asks before the user leaves the edited form of the enclosing FormProvider. */
export function DiscardChangesGuard(): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // A form that has finished leaves with `popTo`; buttons and gestures go back.
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function handleDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon="create-outline"
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard changes"
      dismissLabel="Keep editing"
      onConfirm={handleDiscard}
    />
  );
}
