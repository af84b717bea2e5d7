import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Row } from '../common/Layout';

const MIN_FIELD_WIDTHS = [168, 128];

/** A wide and a narrow field side by side, stacked when the screen or font scale leaves no room. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children);
  return (
    <Row wrap align="flex-start" style={{ columnGap: spacing.md, rowGap: spacing.xl }}>
      {MIN_FIELD_WIDTHS.map((minWidth, index) => (
        <View
          key={minWidth}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }}
        >
          {fields[index]}
        </View>
      ))}
    </Row>
  );
}
