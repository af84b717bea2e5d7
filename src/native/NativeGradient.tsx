import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../types/deviceAdapters';

export function NativeGradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} useAngle style={StyleSheet.absoluteFill} />;
}
