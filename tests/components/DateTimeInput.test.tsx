import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '../../src/components/DateTimeInput';

afterEach(() => jest.restoreAllMocks());

const PICKERS = {
  ios: () => screen.getByLabelText('When').props,
  android() {
    fireEvent.press(screen.getByRole('button', { name: /^When: / }));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  },
};

describe.each(['ios', 'android'] as const)('the picker of %s', os => {
  test.each([
    ['date', '2027-12-31', '2027-12-31T12:00Z', '2028-01-01T12:00Z', '2028-01-01'],
    ['time', '23:55', '2000-01-01T23:55Z', '2000-01-01T00:05Z', '00:05'],
  ] as const)('shows a %s and gives back what is picked', (mode, value, shown, picked, given) => {
    jest.replaceProperty(Platform, 'OS', os);
    const onChange = jest.fn();
    render(<DateTimeInput label="When" mode={mode} value={value} onChange={onChange} />);

    const picker = PICKERS[os]();
    expect(picker).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(shown) });
    picker.onValueChange({}, new Date(picked));
    expect(onChange.mock.calls).toEqual([[given]]);
  });
});
