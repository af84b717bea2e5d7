import { use, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { RevealErrorContext } from '../../contexts/RevealErrorContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Shows an error, scrolls it into view and announces it to screen readers. */
export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  const revealError = use(RevealErrorContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
    if (viewRef.current) revealError?.(viewRef.current);
  }, [message, revealError]);

  if (!message) return null;
  return (
    <View ref={viewRef} role="alert">
      <Row gap="xs" align="flex-start">
        <Icon name="alert-circle" size={17} color="dangerForeground" />
        <AppText variant="footnoteStrong" color="dangerForeground">
          {message}
        </AppText>
      </Row>
    </View>
  );
}
