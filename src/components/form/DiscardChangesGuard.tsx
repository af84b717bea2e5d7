import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Asks before the user leaves the edited form of the enclosing FormProvider. */
export function DiscardChangesGuard(): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // A saved form leaves with its own `popTo`. Its close button and the back gesture do not use it.
    if (action.type === 'POP_TO' && action.source === route.key) {
      navigation.dispatch(action);
      return;
    }
    // A later screen, opened by a link or a toast, covers the form. iOS would not present the sheet.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(action);
  });

  function discardChanges(): undefined {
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
      onConfirm={discardChanges}
    />
  );
}
