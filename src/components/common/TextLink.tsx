import type { ReactElement } from 'react';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** An action that lines up with the text around it. `hitSlop` gives it a 44-point target. */
export function TextLink({
  label,
  accessibilityLabel = label,
  onPress,
}: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} hitSlop={spacing.md} onPress={onPress}>
      <AppText variant="label" color="brandForeground">
        {label}
      </AppText>
    </Touchable>
  );
}
