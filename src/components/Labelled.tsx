import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({ message }: { message: string }) {
  return (
    <Row gap="xs" role="alert">
      <Icon name="notice" size={18} />
      <Stack grow>
        <Text size="small" bold>
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

/** A control with its label above and its error, or else its hint, below. */
export function Labelled({ label, hint, error, children }: LabelProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text size="small" bold>
        {label}
      </Text>
      {children}
      {error ? (
        <ErrorText message={error} />
      ) : hint ? (
        <Text size="small" muted>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
