import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';

/** Covers its parent, whose own content shows until the photo has loaded. */
export function ServerPhoto({ path }: { path: string }): ReactElement {
  const { apiUrl } = useEnvironment();
  return (
    <Image
      source={apiUrl + path}
      recyclingKey={path}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
