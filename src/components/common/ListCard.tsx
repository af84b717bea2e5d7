import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function ListCard({ style, children }: ListCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap="none" style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xxs } });
