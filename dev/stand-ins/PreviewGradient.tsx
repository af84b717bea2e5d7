import type { ReactElement } from 'react';
import type { GradientProps } from '../../src/types/deviceAdapters';

export function PreviewGradient({ colors, locations, angle }: GradientProps): ReactElement {
  const stops = colors.map((color, index) => `${color} ${(locations[index] ?? 0) * 100}%`);
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `linear-gradient(${angle}deg, ${stops.join()})`,
      }}
    />
  );
}
