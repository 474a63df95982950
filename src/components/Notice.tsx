import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props extends Pick<ComponentProps<typeof Row>, 'gap' | 'role'> {
  message: string;
  iconSize?: number;
}

/** A line that asks for attention by its icon and weight, since colours mean lights. */
export function Notice({ message, iconSize = 18, ...row }: Props) {
  return (
    <Row {...row}>
      <Icon name="notice" size={iconSize} />
      <Stack grow>
        <Text size="small" bold>
          {message}
        </Text>
      </Stack>
    </Row>
  );
}
