import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

/** A secondary fact with its icon, such as a distance or a duration. */
export function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} />
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}
