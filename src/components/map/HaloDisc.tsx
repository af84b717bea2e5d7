import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Disc } from '../common/Disc';

const HALO_SIZE = 56;
const RING_WIDTH = 3;

interface HaloDiscProps {
  size: number;
  color: ColorName;
  children?: ReactNode;
}

/** A round marker: a ringed disc inside a translucent halo. */
export function HaloDisc({ size, color, children }: HaloDiscProps): ReactElement {
  return (
    <Disc size={HALO_SIZE} color="transparent">
      <Disc size={HALO_SIZE} color={color} style={styles.halo} />
      <Disc size={size} color="surface">
        <Disc size={size - 2 * RING_WIDTH} color={color}>
          {children}
        </Disc>
      </Disc>
    </Disc>
  );
}

const styles = StyleSheet.create({ halo: { position: 'absolute', opacity: 0.18 } });
