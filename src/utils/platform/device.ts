import { PixelRatio } from 'react-native';
import type { Device } from './contracts';

export const device: Device = {
  locale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  textScale: () => PixelRatio.getFontScale(),
  // React Native scales text itself.
  textSize: points => points,
};
