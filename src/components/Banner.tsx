import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { SPACE } from '../utils/theme/spacing';
import { panel } from '../utils/theme/surfaces';
import { Notice } from './Notice';
import { Stack } from './Stack';

/** Something that the pilot should know. */
export function Banner({ message, children }: { message: string; children?: ReactNode }) {
  const theme = useTheme();
  return (
    <Stack gap="sm" role="status" style={[styles.banner, panel(theme)]}>
      <Notice message={message} iconSize={20} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACE.sm, paddingVertical: 6 } });
