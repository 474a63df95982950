import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { device } from '../utils/platform/device';
import { COLUMN_WIDTH } from '../utils/theme/spacing';

/** Under this many points of normal-sized text, three columns no longer hold their words. */
const THREE_COLUMNS_WIDTH = 300;

export function useRoom() {
  const window = useWindowDimensions();
  return useMemo(() => {
    const textScale = device.textScale();
    return {
      textScale,
      isCramped: Math.min(window.width, COLUMN_WIDTH) / textScale < THREE_COLUMNS_WIDTH,
    };
  }, [window]);
}
