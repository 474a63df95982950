import { useNavigation } from '@react-navigation/native';

/** Opened by its address, a screen may have nothing behind it: back then leads to the first screen. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: navigation.getState()!.routeNames[0] as never }] });
}
