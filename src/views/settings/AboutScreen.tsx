import { OPEN_METEO_SITE } from '../../components/Advisory';
import { Link } from '../../components/Link';
import { Page, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TileMap } from '../../components/TileMap';
import { useFormat } from '../../hooks/useFormat';
import { catalogueSource } from '../../utils/catalogue/source';

export function AboutScreen() {
  const { t, number, date } = useFormat();
  const catalogue = {
    number: number(catalogueSource.airfieldCount),
    date: date(catalogueSource.date),
  };
  return (
    <Screen title={t('about.title')}>
      <Page>
        <Section title={t('about.privacy')}>
          <Text>{t('about.sends')}</Text>
          {TileMap && <Text>{`${t('about.onlineMap')} ${t('route.onlineMapEffect')}`}</Text>}
          <Text>{t('about.keeps')}</Text>
        </Section>
        <Section title={t('about.weather')}>
          <Text>{t('about.weatherTerms')}</Text>
          <Stack>
            <Link label={t('attribution')} url={OPEN_METEO_SITE} />
            <Link
              label={t('about.weatherLicence')}
              url="https://creativecommons.org/licenses/by/4.0/"
            />
          </Stack>
        </Section>
        <Section title={t('about.airfields')}>
          <Text>{t(`about.${catalogueSource.kind}`, catalogue)}</Text>
          <Text>{t('about.zones')}</Text>
          <Link label="OurAirports" url="https://ourairports.com/data/" />
        </Section>
        <Section title={t('about.font')}>
          <Text>{t('about.fontTerms')}</Text>
        </Section>
      </Page>
    </Screen>
  );
}
