import { TurboModuleRegistry, type TurboModule } from 'react-native';

// React Native's codegen turns this file into the Android and iOS sides of the module.
export interface Spec extends TurboModule {
  /** Keeps a `WidgetSnapshot` as JSON, or nothing when given an empty string, and redraws the widget. */
  saveSnapshot(json: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLightsWidget');
