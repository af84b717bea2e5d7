import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';

interface CheckboxRowProps extends ListRowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({ value, onChange, ...content }: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  const checkbox = (
    <View style={[styles.checkbox, value && styles.checked]}>
      {value && <Icon name="checkmark" size={18} color="onBrand" />}
    </View>
  );
  return (
    <ListRow
      {...content}
      role="checkbox"
      aria-checked={value}
      trailing={checkbox}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderControl,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
