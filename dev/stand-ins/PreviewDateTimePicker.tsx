import { useRef, type ReactElement } from 'react';
import { BottomSheet } from '../../src/components/common/BottomSheet';
import { LabelButton } from '../../src/components/common/LabelButton';
import { useTheme } from '../../src/theme/theme';
import type { DateTimePickerProps } from '../../src/types/deviceAdapters';

export function PreviewDateTimePicker({
  isVisible,
  title,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function handleDone(): void {
    onClose();
    if (inputRef.current?.value) onChange(inputRef.current.value);
  }

  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose}>
      <input
        ref={inputRef}
        aria-label={`${title} picker`}
        type={mode}
        max="2199-12-31"
        defaultValue={value}
        style={{
          padding: 16,
          font: '18px sans-serif',
          borderRadius: 14,
          border: `1px solid ${colors.borderControl}`,
          colorScheme: scheme,
        }}
      />
      <LabelButton label="Done" onPress={handleDone} />
    </BottomSheet>
  );
}
