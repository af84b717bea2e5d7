import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../contexts/EnvironmentContext';
import type { DateTimePickerProps } from '../../types/deviceAdapters';
import { formatCalendarDate, formatInstant } from '../../utils/dateFormat';
import { getDeviceTimeZone } from '../../utils/deviceLocale';
import { convertToWallTime } from '../../utils/wallTime';
import { ButtonField } from './ButtonField';
import type { FieldProps } from './FieldFrame';

type DateTimeFieldProps = FieldProps & Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'>;

function formatValue(mode: DateTimePickerProps['mode'], value: string): string {
  if (value === '') return '';
  if (mode === 'date') return formatCalendarDate(value, 'shortDate');
  return formatInstant(`2000-01-01T${value}:00Z`, 'time', 'UTC');
}

/** An empty `value` shows an empty field, whose picker opens at the current date or time. */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View>
      <ButtonField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
        text={formatValue(mode, value)}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        title={fieldProps.label}
        mode={mode}
        value={value || convertToWallTime(new Date(), getDeviceTimeZone())[mode]}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
