import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Row } from '../common/Layout';

/** A wide field, then a narrow one. */
const DEFAULT_MIN_WIDTHS = [168, 128];

interface FieldRowProps {
  /** One for each child. */
  minWidths?: number[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fields side by side, which wrap when the screen or font scale leaves no room. */
export function FieldRow({
  minWidths = DEFAULT_MIN_WIDTHS,
  style,
  children,
}: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children);
  return (
    <Row wrap align="flex-start" style={[{ columnGap: spacing.md, rowGap: spacing.xl }, style]}>
      {minWidths.map((minWidth, index) => (
        <View key={index} style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }}>
          {fields[index]}
        </View>
      ))}
    </Row>
  );
}
