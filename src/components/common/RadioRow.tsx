import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { ListRow, type ListRowContent } from './ListRow';

interface RadioRowProps extends ListRowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<View style={[styles.radio, isSelected && styles.selectedRadio]} />}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderControl,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.brand },
}));
