import { useWindowDimensions, type ScaledSize } from 'react-native';
import { device } from '../utils/platform/device';
import { COLUMN_WIDTH } from '../utils/theme/spacing';

/** Under this many points of normal-sized text, three columns no longer hold their words. */
const THREE_COLUMNS_WIDTH = 300;

/** Measured once per window size: in a browser, reading the text scale forces a restyle. */
const rooms = new WeakMap<ScaledSize, { textScale: number; isCramped: boolean }>();

export function useRoom() {
  const window = useWindowDimensions();
  if (!rooms.has(window)) {
    const textScale = device.textScale();
    rooms.set(window, {
      textScale,
      isCramped: Math.min(window.width, COLUMN_WIDTH) / textScale < THREE_COLUMNS_WIDTH,
    });
  }
  return rooms.get(window)!;
}
