import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { SPACE } from '../utils/theme/spacing';
import { ruledAbove } from '../utils/theme/surfaces';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  lines?: (string | false)[];
  onPress(): void;
  /** A second button, in place of the arrow. */
  action?: ReactNode;
}

export function ListRow({ title, lines = [], onPress, action }: Props) {
  const theme = useTheme();
  return (
    <Row gap="none" style={ruledAbove(theme)}>
      <Touchable onPress={onPress} style={styles.main}>
        <Stack grow>
          <Text bold>{title}</Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} size="small" muted>
              {line}
            </Text>
          ))}
        </Stack>
        {!action && <Icon name="right" size={18} color={theme.muted} />}
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
});
