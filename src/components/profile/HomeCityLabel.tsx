import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

/** For a GradientHeader. */
export function HomeCityLabel({ homeCity }: { homeCity: string | null }): ReactElement | null {
  if (homeCity === null) return null;
  return (
    <Row gap="xs">
      <Icon name="location" size={14} color="onHeader" />
      <AppText variant="label" color="onHeader" numberOfLines={2}>
        {homeCity}
      </AppText>
    </Row>
  );
}
