import type { ReactNode } from 'react';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({ message }: { message: string }) {
  return <Notice message={message} gap="xs" role="alert" />;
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
