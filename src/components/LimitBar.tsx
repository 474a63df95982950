import { StyleSheet, View } from 'react-native';

interface Props {
  value: number;
  limit: number;
  /** Where yellow starts. */
  margin: number | null;
  ink: string;
}

/** The limit stands two thirds along, unless the value needs more room. */
const ROOM_PAST_LIMIT = 1.5;

/** A value as a bar, with a thin mark at its margin and a thick one at its limit. */
export function LimitBar({ value, limit, margin, ink }: Props) {
  const full = Math.max(limit * ROOM_PAST_LIMIT, value * 1.05, (margin ?? 0) * 1.05);
  const at = (amount: number) => `${(100 * amount) / full}%` as const;
  const fill = { backgroundColor: ink };
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { borderColor: ink }]} />
      <View style={[styles.value, fill, { width: at(value) }]} />
      {margin !== null && <View style={[styles.margin, fill, { left: at(margin) }]} />}
      <View style={[styles.limit, fill, { left: at(limit) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 20 },
  track: {
    position: 'absolute',
    top: 6,
    left: 0,
    right: 0,
    height: 8,
    borderWidth: 1,
    borderRadius: 2,
  },
  value: { position: 'absolute', top: 6, height: 8, borderRadius: 2 },
  margin: { position: 'absolute', top: 2, width: 1.5, height: 16 },
  limit: { position: 'absolute', width: 4, marginLeft: -2, height: 20, borderRadius: 1 },
});
