import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { countCodePoints } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows a counter. Longer text is kept, and refused on submit. */
  characterLimit?: number;
  /** IconButtons at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  isDisabled,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value);

  return (
    <FieldFrame
      label={label}
      icon={icon}
      hint={hint}
      error={error}
      isDisabled={isDisabled}
      isFocused={isFocused}
      isEmpty={characterCount === 0 && !inputProps.placeholder}
    >
      <Column flex={1}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!isDisabled}
          keyboardAppearance={scheme}
          cursorColor={colors.brand}
          placeholderTextColor={colors.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isDisabled && styles.disabled,
          ]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="micro"
            color={characterCount > characterLimit ? 'dangerForeground' : 'textSecondary'}
            align="right"
            style={styles.counter}
          >
            {characterCount}/{characterLimit}
          </AppText>
        )}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // No lineHeight: iOS draws a single line off-centre with one.
  input: {
    minHeight: sizes.field,
    padding: 0,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
  },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  disabled: { color: colors.textSecondary },
  counter: { paddingBottom: spacing.sm },
  trailing: { flexDirection: 'row', marginRight: -spacing.sm },
}));
