import { useState, type ReactElement } from 'react';
import { LabelButton } from '../components/common/LabelButton';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { ProfileForm } from '../components/profile/ProfileForm';
import { SignOutSheet } from '../components/profile/SignOutSheet';

export function ProfileSetupScreen(): ReactElement {
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen>
      <StackHeader title="Profile Setup" />
      <ProfileForm submitLabel="Save and continue">
        <LabelButton
          label="Use another email"
          variant="text"
          size="compact"
          onPress={() => setIsSignOutVisible(true)}
        />
      </ProfileForm>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
