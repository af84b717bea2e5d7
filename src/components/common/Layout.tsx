import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../../theme/metrics';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  wrap = false,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...layoutProps}
    />
  );
}
