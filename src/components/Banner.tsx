import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { SPACE } from '../utils/theme/spacing';
import { panel } from '../utils/theme/surfaces';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** Something that the pilot should know. It is never coloured, since colours mean lights. */
export function Banner({ message, children }: { message: string; children?: ReactNode }) {
  const theme = useTheme();
  return (
    <Stack gap="sm" role="status" style={[styles.banner, panel(theme)]}>
      <Row>
        <Icon name="notice" size={20} />
        <Stack grow>
          <Text size="small" bold>
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACE.sm, paddingVertical: 6 } });
