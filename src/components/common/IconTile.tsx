import type { ReactElement } from 'react';
import type { Tone } from '../../theme/colors';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: IconTileProps): ReactElement {
  return (
    <Disc size={size} color={`${tone}Tint`}>
      <Icon name={icon} size={size / 2} color={`${tone}Foreground`} />
    </Disc>
  );
}
