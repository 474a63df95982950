import type { Widget } from './contracts';
import NativeLightsWidget from './NativeLightsWidget';

export const widget: Widget = {
  save: snapshot => NativeLightsWidget.saveSnapshot(snapshot ? JSON.stringify(snapshot) : ''),
};
