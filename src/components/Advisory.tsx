import { useFormat } from '../hooks/useFormat';
import { Link } from './Link';
import { Stack } from './Stack';
import { Text } from './Text';

export const OPEN_METEO_SITE = 'https://open-meteo.com/';

/** Stands under any weather. Open-Meteo's terms require the link next to its data. */
export function Advisory() {
  const { t } = useFormat();
  return (
    <Stack>
      <Text size="small" muted>
        {t('advisory')}
      </Text>
      <Link size="small" label={t('attribution')} url={OPEN_METEO_SITE} />
    </Stack>
  );
}
