import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../utils/theme/spacing';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>) => gap !== 'none' && { gap: SPACE[gap] };

/** One thing under another. */
export function Stack({ gap = 'none', grow, style, ...props }: Props) {
  return <View {...props} style={[gapOf(gap), grow && styles.grow, style]} />;
}

/** One thing beside another. */
export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
