import type { ReactElement } from 'react';
import { Icon } from '../common/Icon';
import { HaloDisc } from './HaloDisc';

export function VenuePin(): ReactElement {
  return (
    <HaloDisc size={36} color="brand">
      <Icon name="location" size={16} color="onBrand" />
    </HaloDisc>
  );
}
