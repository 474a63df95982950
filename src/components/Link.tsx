import { Linking, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { TextSize } from '../utils/theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; size?: TextSize } & ({ url: string } | { onPress(): void });

export function Link({ label, size, ...target }: Props) {
  const theme = useTheme();
  return (
    <Touchable
      role="link"
      onPress={() => ('url' in target ? Linking.openURL(target.url) : target.onPress())}
      style={styles.link}
    >
      <Text size={size} color={theme.accent} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
