import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { showToast } from '../components/common/Toast';
import { ProfileForm } from '../components/profile/ProfileForm';
import type { MainScreenProps } from '../navigation/routeTypes';

export function EditProfileScreen({ navigation }: MainScreenProps<'EditProfile'>): ReactElement {
  function handleSaved(): void {
    navigation.popTo('Tabs', { screen: 'Discover' });
    showToast('success', 'Profile saved');
  }

  return (
    <Screen>
      <StackHeader title="Edit Profile" exit="close" />
      <ProfileForm submitLabel="Save" onSaved={handleSaved} />
    </Screen>
  );
}
