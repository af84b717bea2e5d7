import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Disc } from '../common/Disc';
import { Icon } from '../common/Icon';

export function VenuePin(): ReactElement {
  return (
    <Disc size={56} color="transparent">
      <Disc size={56} color="brand" style={styles.halo} />
      <Disc size={36} color="surface">
        <Disc size={30} color="brand">
          <Icon name="location" size={16} color="onBrand" />
        </Disc>
      </Disc>
    </Disc>
  );
}

const styles = StyleSheet.create({ halo: { position: 'absolute', opacity: 0.18 } });
