import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  onChange(value: string): void;
}

/** The system's picker. It is run in UTC, so that the phone's own zone cannot shift what is picked. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const theme = useTheme();
  const format = useFormat();
  const isDate = mode === 'date';
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'android') {
    const shown = isDate ? format.date(value) : value;
    return (
      <Button
        label={shown}
        spokenLabel={`${label}: ${shown}`}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      // Both have the 24-hour clock that the rest of the app uses.
      locale={format.lang === 'es' ? 'es-ES' : 'en-GB'}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
