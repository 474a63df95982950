import type { Device } from './contracts';

const NORMAL_FONT_PX = 16;

export const device: Device = {
  locale: () => navigator.language,
  textScale: () => parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_FONT_PX,
  // react-native-web takes CSS lengths where React Native's types know only numbers.
  textSize: points => `${points / NORMAL_FONT_PX}rem` as unknown as number,
};
