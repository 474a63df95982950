import { Facts } from '../../components/Facts';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { differsFromPhone, fromLocal, offsetName } from '../../utils/flying/localTime';
import type { DayOutlook } from '../../utils/flying/outlook';
import { DASH } from '../../utils/i18n/format';

const EVENTS = ['civilDawn', 'sunrise', 'sunset', 'civilDusk'] as const;

/** A day's sun times, and the airfield's zone when it is not the phone's. */
export function SunTimes({ day, timeZone }: { day: DayOutlook; timeZone: string }) {
  const { t, clock } = useFormat();
  const noonMs = fromLocal(day.date, '12:00', timeZone);
  const facts = EVENTS.map(event => ({
    label: t(`sun.${event}`),
    value: day[event] ? clock(day[event], timeZone) : DASH,
  }));
  return (
    <Stack gap="xs">
      <Facts facts={facts} columns={4} />
      {differsFromPhone(noonMs, timeZone) && (
        <Text size="small" muted>
          {t('sun.zone', {
            zone: timeZone.replaceAll('_', ' '),
            offset: offsetName(noonMs, timeZone),
          })}
        </Text>
      )}
    </Stack>
  );
}
