import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { SelectionProps } from '../../types/selection';
import { BottomSheet } from '../common/BottomSheet';
import { LabelButton } from '../common/LabelButton';
import { ButtonField } from './ButtonField';
import type { FieldProps } from './FieldFrame';

/** Selects from a short list with the platform's picker: a wheel on iOS, a dialog on Android. */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SelectionProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const hasWheel = Platform.OS === 'ios';

  const field = (
    <ButtonField {...fieldProps} text={selectedLabel} onPress={() => setIsSheetVisible(true)} />
  );
  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      enabled={!fieldProps.isDisabled}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.textPrimary }}
      style={!hasWheel && styles.touchOverlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!hasWheel) {
    return (
      <View>
        <View aria-hidden>{field}</View>
        {picker}
      </View>
    );
  }
  return (
    <View>
      {field}
      <BottomSheet
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        isDraggable={false}
      >
        {picker}
        <LabelButton label="Done" onPress={() => setIsSheetVisible(false)} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android's picker cannot be styled, so it lies invisibly over the field and takes its touches.
  touchOverlay: { position: 'absolute', top: 0, width: '100%', height: sizes.field, opacity: 0.01 },
});
