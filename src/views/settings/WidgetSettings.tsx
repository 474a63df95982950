import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/Choice';
import { LightGlyph } from '../../components/LightGlyph';
import { Section } from '../../components/Section';
import { Columns } from '../../components/Columns';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useAppState';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { changeSettings } from '../../store/pilot';
import { snapshotOf } from '../../store/publishWidget';
import { SPACE } from '../../utils/theme/spacing';
import { lit, panel } from '../../utils/theme/surfaces';
import { widgetFace } from '../../utils/widget/widgetFace';

/** Drawn from the very snapshot that the phone's widget is given. */
function Preview() {
  const theme = useTheme();
  const { t } = useFormat();
  const state = useAppState(whole => whole);
  const snapshot = snapshotOf(state);
  const face = snapshot && widgetFace(snapshot, state.nowMs);

  return (
    <Stack
      gap="sm"
      role="group"
      aria-label={t('widget.preview')}
      style={[styles.widget, panel(theme)]}
    >
      <Text bold={face !== null}>{snapshot?.airfieldName ?? t('widget.blank')}</Text>
      {face && (
        <>
          {face.day !== '' && <Text size="small">{face.day}</Text>}
          <Columns gap="xs">
            {face.slots.map(({ name, color, reason, spoken }) => (
              <View
                key={name}
                accessible
                role="img"
                aria-label={spoken}
                style={[styles.slot, lit(theme, color)]}
              >
                <Text size="caption" bold color={theme[color].ink}>
                  {name}
                </Text>
                <LightGlyph light={color} size={24} onFill />
                <Text size="caption" color={theme[color].ink}>
                  {reason}
                </Text>
              </View>
            ))}
          </Columns>
          <Text size="caption" muted>
            {face.status}
          </Text>
        </>
      )}
    </Stack>
  );
}

export function WidgetSettings() {
  const { t } = useFormat();
  const { airfields, settings } = useAppState(state => state.pilot);
  const options = [
    { value: null, label: t('widget.home') },
    ...airfields.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Section title={t('widget.title')}>
      <Choice
        label={t('widget.airfield')}
        options={options}
        value={settings.widgetAirfieldId}
        onChange={widgetAirfieldId => changeSettings({ widgetAirfieldId })}
      />
      <Preview />
    </Section>
  );
}

const styles = StyleSheet.create({
  widget: { padding: SPACE.md },
  slot: { flexGrow: 1, alignItems: 'center', gap: 2, padding: SPACE.xs },
});
