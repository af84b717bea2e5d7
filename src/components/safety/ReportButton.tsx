import type { ReactElement } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ReportSubject } from '../../types/reportSubject';
import { IconButton } from '../common/IconButton';
import { LabelButton } from '../common/LabelButton';

interface ReportButtonProps extends ReportSubject {
  label: string;
  variant: 'label' | 'icon';
}

/** Renders nothing for the current user's own content. */
export function ReportButton({
  label,
  variant,
  ...subject
}: ReportButtonProps): ReactElement | null {
  const user = useCurrentUser();
  const navigation = useMainNavigation();
  if (subject.author.id === user.id) return null;

  const buttonProps = {
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', subject),
  } as const;
  if (variant === 'icon') {
    return <IconButton {...buttonProps} accessibilityLabel={label} variant="subtle" />;
  }
  return <LabelButton {...buttonProps} label={label} variant="text" size="compact" />;
}
