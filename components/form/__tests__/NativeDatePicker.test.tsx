import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openSheet } from '@/hooks/sheetStore';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const systemPicker = Platform.select({
  android: {
    pickValue: (date) =>
      act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date)),
    dismissPicker: () => act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss()),
  },
  ios: {
    async pickValue(date) {
      await fireEventAsync(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
      await pressButton('Done');
    },
    dismissPicker: () => pressButton('Close'),
  },
});

async function openPicker(mode) {
  const onSelect = jest.fn();
  await renderApp('/people');
  await act(async () =>
    openSheet(
      <NativeDatePicker
        title="Start"
        mode={mode}
        value={new Date('2027-03-27T10:15:00Z')}
        onSelect={onSelect}
      />,
    ),
  );
  return onSelect;
}

describe('NativeDatePicker', () => {
  it('keeps the clock time when the picked date is after a clock change', async () => {
    const onSelect = await openPicker('date');

    await systemPicker.pickValue(new Date('2027-03-29T18:00:00Z'));

    expect(onSelect.mock.calls).toEqual([[new Date('2027-03-29T09:15:00Z')]]);
  });

  it('keeps the date and zeroes the seconds of a picked time', async () => {
    const onSelect = await openPicker('time');

    await systemPicker.pickValue(new Date('2027-01-14T14:30:41Z'));

    expect(onSelect.mock.calls).toEqual([[new Date('2027-03-27T14:30:00Z')]]);
  });

  it('uncovers the screen when dismissed', async () => {
    await openPicker('date');

    await systemPicker.dismissPicker();

    expect(screen.getByRole('button', { name: 'Quick add' })).toBeOnTheScreen();
  });
});
