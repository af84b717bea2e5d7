import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import dunes from '../../assets/covers/dunes.webp';
import forest from '../../assets/covers/forest.webp';
import lotus from '../../assets/covers/lotus.webp';
import moon from '../../assets/covers/moon.webp';
import mountains from '../../assets/covers/mountains.webp';
import ocean from '../../assets/covers/ocean.webp';
import stones from '../../assets/covers/stones.webp';
import sunrise from '../../assets/covers/sunrise.webp';

// Bitmaps: as SVG, each cover would add dozens of native views to a list row.
const ASSET_BY_NAME = { dunes, forest, lotus, moon, mountains, ocean, stones, sunrise };

export type CoverArtName = keyof typeof ASSET_BY_NAME;

/** Covers its parent, centre-cropped. */
export function CoverArt({ name }: { name: CoverArtName }): ReactElement {
  return (
    <Image
      source={ASSET_BY_NAME[name]}
      recyclingKey={name}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
