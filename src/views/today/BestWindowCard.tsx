import { LightCard } from '../../components/LightCard';
import { useFormat } from '../../hooks/useFormat';
import type { DayOutlook } from '../../utils/flying/outlook';

/** The answer: today's best window or, failing that, the next one this week. */
export function BestWindowCard({ days, timeZone }: { days: DayOutlook[]; timeZone: string }) {
  const { t, span, longDay } = useFormat();
  const card = { above: t('window.today'), size: 'display', testID: 'best-window' } as const;
  const next = days.find(day => day.bestWindow);
  const window = next?.bestWindow;

  if (window && next === days[0]) {
    return (
      <LightCard
        {...card}
        light={window.color}
        answer={span(window, timeZone)}
        below={t(`window.${window.color}`)}
      />
    );
  }
  if (window) {
    const values = { day: longDay(next.date), span: span(window, timeZone) };
    return (
      <LightCard
        {...card}
        light={null}
        answer={t('window.none')}
        below={t(window.color === 'green' ? 'window.next' : 'window.nextYellow', values)}
      />
    );
  }
  const lacksForecast =
    days.every(day => day.slots.every(slot => slot.color === 'unknown')) &&
    days.some(day =>
      day.slots.some(slot => slot.color === 'unknown' && slot.reason !== 'noDaylight'),
    );
  return (
    <LightCard
      {...card}
      light={lacksForecast ? 'unknown' : null}
      answer={t('window.none')}
      below={t(lacksForecast ? 'window.noForecast' : 'window.noneThisWeek')}
    />
  );
}
