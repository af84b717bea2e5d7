import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ButtonFieldProps extends FieldProps {
  text: string;
  onPress: () => void;
}

/** A field that opens a picker. It ends in a chevron unless it has an icon. */
export function ButtonField({ text, onPress, ...fieldProps }: ButtonFieldProps): ReactElement {
  const { label, icon, error, hint, isDisabled } = fieldProps;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      accessibilityHint={error ?? hint}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <FieldFrame {...fieldProps} isFocused={false} isEmpty={text === ''}>
        <AppText
          variant="input"
          color={isDisabled ? 'textSecondary' : 'textPrimary'}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
        {!icon && <Icon name="chevron-down" size={18} />}
      </FieldFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
