import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';

/** A horizontal line in a Column, a vertical one in a Row. */
export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { minWidth: 1, minHeight: 1, alignSelf: 'stretch', backgroundColor: colors.divider },
}));
