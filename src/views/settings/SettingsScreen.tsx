import { ListRow } from '../../components/ListRow';
import { Page, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useAppState';
import { useFormat } from '../../hooks/useFormat';
import { UNIT_CHOICES, type UnitSettings } from '../../utils/flying/units';
import { useScreens } from '../routes';
import { ClearAllData } from './ClearAllData';
import { LanguageChoice, ThemeChoice, UnitChoice } from './SettingChoices';
import { WidgetSettings } from './WidgetSettings';

export function SettingsScreen() {
  const { t, amount } = useFormat();
  const screens = useScreens();
  const limits = useAppState(state => state.pilot.limits);
  const limitsSummary = (['maxMeanKt', 'maxGustKt', 'maxCrossKt'] as const)
    .map(name => `${t(`limits.${name}`)} ${amount('speed', limits[name], 1)}`)
    .join(' · ');

  return (
    <Screen place="tab" title={t('tab.Settings')}>
      <Page>
        <Stack>
          <ListRow
            title={t('limits.title')}
            lines={[limitsSummary]}
            onPress={() => screens.navigate('Limits')}
          />
          <ListRow title={t('alerts.title')} onPress={() => screens.navigate('Alerts')} />
          <ListRow title={t('about.title')} onPress={() => screens.navigate('About')} />
          <Section title={t('settings.display')}>
            <ThemeChoice />
            <LanguageChoice />
          </Section>
        </Stack>
        <Section title={t('settings.units')}>
          {(Object.keys(UNIT_CHOICES) as (keyof UnitSettings)[]).map(setting => (
            <UnitChoice key={setting} setting={setting} />
          ))}
        </Section>
        <WidgetSettings />
        <Section title={t('welcome.heading')}>
          <Text>{t('welcome.disclaimer')}</Text>
        </Section>
        <ClearAllData />
      </Page>
    </Screen>
  );
}
