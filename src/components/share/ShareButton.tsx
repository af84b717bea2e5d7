import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { IconButton } from '../common/IconButton';
import { showToast } from '../common/Toast';

interface ShareButtonProps {
  title: string;
  /** The link path of the screen, such as `classes/<id>`. */
  appPath: string;
  variant: 'floating' | 'header';
}

/** Shares the server's public page, which also opens for someone without the app. */
export function ShareButton({ title, appPath, variant }: ShareButtonProps): ReactElement {
  const { apiUrl, adapters } = useEnvironment();

  function sharePage(): void {
    adapters.linkSharing
      .shareLink({ title, url: `${apiUrl}/share/${appPath}` })
      .catch(() => showToast('danger', 'We couldn’t share the link', 'Try again.'));
  }

  return (
    <IconButton
      icon={Platform.OS === 'ios' ? 'share-outline' : 'share-social-outline'}
      accessibilityLabel="Share"
      variant={variant}
      onPress={sharePage}
    />
  );
}
