import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, renderAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { pressButton } from '../../test/support/interactions';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const picker = Platform.select({
  ios: {
    getProps: () => DateTimePicker.mock.lastCall[0],
    async selectDate(date) {
      act(() => picker.getProps().onValueChange({}, date));
      await pressButton('Done');
    },
    dismissPicker: () => pressButton('Close sheet'),
  },
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    selectDate: (date) => picker.getProps().onValueChange({}, date),
    dismissPicker: () => picker.getProps().onDismiss(),
  },
});

async function renderPicker(mode, value) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NativeDateTimePicker isVisible title="Start" mode={mode} value={value} {...handlers} />
    </SafeAreaInsetsContext>,
  );
  return handlers;
}

describe('NativeDateTimePicker', () => {
  it("opens at the wall time, whatever the device's zone", async () => {
    await renderPicker('time', '07:00');

    expect(picker.getProps()).toMatchObject({
      value: new Date('2000-01-01T07:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it.each([
    ['date', '2027-06-08', '2027-06-12'],
    ['time', '07:00', '23:30'],
  ])('reports the selected %s as wall time', async (mode, value, expectedValue) => {
    const { onChange } = await renderPicker(mode, value);

    await picker.selectDate(new Date('2027-06-12T23:30Z'));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it('closes without a change when dismissed', async () => {
    const { onChange, onClose } = await renderPicker('time', '07:00');

    await picker.dismissPicker();

    expect(onClose).toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });
});
