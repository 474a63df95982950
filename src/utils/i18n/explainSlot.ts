import { leadingCheck } from '../flying/judgeHour';
import type { SlotResult } from '../flying/slots';
import { explainFinding, type Explanation } from './explainFinding';
import { capitalised, uncapitalised, type Format } from './format';

export interface SlotExplanation extends Omit<Explanation, 'figures'> {
  /** The deciding value; in a green slot, the strongest mean wind. */
  figures: { figure: string; unit: string } | null;
}

/** The one source of a slot's words, so that its cell, its header, the widget and an alert agree. */
export function explainSlot(format: Format, slot: SlotResult, timeZone: string): SlotExplanation {
  const { t } = format;
  if (slot.color === 'unknown') {
    const words = `unknown.${slot.reason}` as const;
    return {
      short: t(`${words}.short`),
      heading: t(`${words}.name`),
      why: t(`${words}.why`),
      figures: null,
    };
  }

  const hour = slot.worstHour;
  const leading = explainFinding(format, leadingCheck(hour), hour, timeZone);
  const holdsAllDay = slot.drivingRule === 'noRunway' || slot.drivingRule === 'closed';
  const heading = holdsAllDay
    ? leading.heading
    : t('verdict.at', { finding: leading.heading, time: format.clock(hour.time, timeZone) });
  if (slot.color !== 'green') {
    return { ...leading, heading };
  }

  // A green hour always has its wind.
  const strongestKt = Math.max(...slot.hours.map(({ conditions }) => conditions.forecast.windKt!));
  return {
    short: t('verdict.withinShort'),
    heading: t('verdict.within'),
    why: `${t('verdict.closest', { finding: uncapitalised(heading) })} ${leading.why}`,
    figures: { figure: format.figure('speed', strongestKt), unit: format.units.speed.symbol },
  };
}

/** "Friday 8, midday". */
export const slotTitle = (format: Format, { date, slot }: Pick<SlotResult, 'date' | 'slot'>) =>
  `${capitalised(format.longDay(date))}, ${uncapitalised(format.t(`slot.${slot}`))}`;

/** All that a cell says, for a screen reader. */
export function spokenSlot(
  format: Format,
  slot: SlotResult,
  { heading, why }: SlotExplanation,
): string {
  const said = `${slotTitle(format, slot)}: ${uncapitalised(format.t(`light.${slot.color}`))}. ${heading}. ${why}`;
  return slot.isOver ? `${said} ${format.t('today.over')}` : said;
}
