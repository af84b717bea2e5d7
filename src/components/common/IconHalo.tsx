import type { ReactElement } from 'react';
import type { Tone } from '../../theme/colors';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';

export interface IconHaloProps {
  icon: IconName;
  tone: Tone;
}

/** The illustration of a failure. */
export function IconHalo({ icon, tone }: IconHaloProps): ReactElement {
  return (
    <Disc size={120} color={`${tone}Tint`}>
      <Disc size={80} color="surface">
        <Icon name={icon} size={38} color={`${tone}Foreground`} />
      </Disc>
    </Disc>
  );
}
