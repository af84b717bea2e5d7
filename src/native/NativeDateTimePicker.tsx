import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { BottomSheet } from '../components/common/BottomSheet';
import { LabelButton } from '../components/common/LabelButton';
import { Column } from '../components/common/Layout';
import { useTheme } from '../theme/theme';
import type { DateTimePickerProps } from '../types/deviceAdapters';
import { convertToWallTime } from '../utils/wallTime';

/** The picker edits a wall time. UTC has no clock changes, so every wall time exists in it. */
const PICKER_TIME_ZONE = 'UTC';

function convertToPickerDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function confirmPickerDate({ mode, onChange, onClose }: DateTimePickerProps, date: Date): void {
  onClose();
  onChange(convertToWallTime(date, PICKER_TIME_ZONE)[mode]);
}

function AndroidDialog(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: convertToPickerDate(props),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => confirmPickerDate(props, date),
      onDismiss: props.onClose,
      onError: props.onClose,
    });
  });
  useEffect(() => {
    if (props.isVisible) openDialog();
  }, [props.isVisible]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => convertToPickerDate(props));
  return (
    <>
      <Column align="center">
        <DateTimePicker
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          timeZoneName={PICKER_TIME_ZONE}
          themeVariant={scheme}
          accentColor={colors.brand}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </Column>
      <LabelButton label="Done" onPress={() => confirmPickerDate(props, selectedDate)} />
    </>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidDialog {...props} />;
  return (
    <BottomSheet
      title={props.title}
      isVisible={props.isVisible}
      onClose={props.onClose}
      isDraggable={false}
    >
      <IosPicker {...props} />
    </BottomSheet>
  );
}
