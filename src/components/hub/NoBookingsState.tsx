import type { ComponentProps, ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { LabelButton } from '../common/LabelButton';
import { StateView } from '../common/StateView';

export function NoBookingsState(
  content: Omit<ComponentProps<typeof StateView>, 'children'>,
): ReactElement {
  const navigation = useMainNavigation();
  return (
    <StateView {...content}>
      <LabelButton
        label="Find a class"
        icon="compass-outline"
        onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
      />
    </StateView>
  );
}
