import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { convertToAsciiDigits } from '../../utils/asciiDigits';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

export const CODE_DIGIT_COUNT = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the cells, so that paste and autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  // `maxLength` would cut a pasted "482 917" before its space is removed.
  function handleChangeText(text: string): void {
    const code = convertToAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
    if (code !== value) onChange(code);
  }

  return (
    <View>
      <Row aria-hidden align="stretch" style={styles.cells}>
        {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => {
          const isActive = isFocused && index === value.length;
          return (
            <View
              key={index}
              style={[styles.cell, isActive && styles.activeCell, hasError && styles.invalidCell]}
            >
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="amount" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                  {value[index]}
                </AppText>
              )}
            </View>
          );
        })}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cells: { gap: 10 },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderControl,
  },
  activeCell: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  invalidCell: { padding: 0, borderWidth: 2, borderColor: colors.dangerForeground },
  caret: { width: 2, height: 24, backgroundColor: colors.brand },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
}));
