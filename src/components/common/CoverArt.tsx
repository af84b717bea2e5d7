import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Dunes from '../../assets/cover-dunes.svg';
import Forest from '../../assets/cover-forest.svg';
import Lotus from '../../assets/cover-lotus.svg';
import Moon from '../../assets/cover-moon.svg';
import Mountains from '../../assets/cover-mountains.svg';
import Ocean from '../../assets/cover-ocean.svg';
import Stones from '../../assets/cover-stones.svg';
import Sunrise from '../../assets/cover-sunrise.svg';

const COMPONENT_BY_NAME = {
  dunes: Dunes,
  forest: Forest,
  lotus: Lotus,
  moon: Moon,
  mountains: Mountains,
  ocean: Ocean,
  stones: Stones,
  sunrise: Sunrise,
};

export type CoverArtName = keyof typeof COMPONENT_BY_NAME;

/** Covers its parent, centre-cropped. */
export const CoverArt = memo(function CoverArt({ name }: { name: CoverArtName }): ReactElement {
  const Art = COMPONENT_BY_NAME[name];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Art width="100%" height="100%" />
    </View>
  );
});
