// The controls, bound by name to the form of the enclosing FormScreen.
import { useController } from 'react-hook-form';
import { Choice, type Option } from './Choice';
import { DateTimeInput } from './DateTimeInput';
import { Labelled, type LabelProps } from './Labelled';
import { TextField, type TextFieldProps } from './TextField';
import { Toggle, type ToggleProps } from './Toggle';

interface Named {
  name: string;
}

export function FormText({ name, onChangeText, ...props }: Named & TextFieldProps) {
  const { field, fieldState } = useController({ name });
  function change(text: string) {
    field.onChange(text);
    onChangeText?.(text);
  }
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={change}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoice({
  name,
  onChange,
  ...props
}: Named & LabelProps & { options: Option<string>[]; onChange?(): void }) {
  const { field, fieldState } = useController({ name });
  function change(value: string) {
    if (value !== field.value) {
      field.onChange(value);
      onChange?.();
    }
  }
  return (
    <Choice {...props} value={field.value} onChange={change} error={fieldState.error?.message} />
  );
}

export function FormToggle({ name, ...props }: Named & Omit<ToggleProps, 'value' | 'onChange'>) {
  const { field } = useController({ name });
  return <Toggle {...props} value={field.value} onChange={field.onChange} />;
}

export function FormDateTime({
  name,
  mode,
  ...labels
}: Named & LabelProps & { mode: 'date' | 'time' }) {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled {...labels} error={fieldState.error?.message}>
      <DateTimeInput
        label={labels.label}
        mode={mode}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}
