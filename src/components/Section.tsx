import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { SPACE } from '../utils/theme/spacing';
import { outlined, ruledAbove } from '../utils/theme/surfaces';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  /** Framed, for one of several like it; otherwise ruled off from what is above. */
  boxed?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, boxed, action, children }: Props) {
  const theme = useTheme();
  return (
    <Stack
      gap="md"
      role="group"
      aria-label={title}
      style={boxed ? [styles.boxed, outlined(theme)] : [styles.ruled, ruledAbove(theme)]}
    >
      <Row>
        <Stack grow>
          <Text bold role="heading" aria-level={2} size={boxed ? 'body' : 'title'}>
            {title}
          </Text>
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ boxed: { padding: SPACE.md }, ruled: { paddingTop: SPACE.md } });
