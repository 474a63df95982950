import type { HourResult } from '../flying/judgeHour';
import type { Finding, RuleId } from '../flying/rules';
import { HOUR_MS, toInstant } from '../flying/time';
import { toShown, type Quantity } from '../flying/units';
import { MOST_DIGITS, roundTo, uncapitalised, type Format } from './format';

/** What the value of each rule is measured in. */
const QUANTITIES: Partial<Record<RuleId, Quantity>> = {
  downpour: 'precipitation',
  mean: 'speed',
  gust: 'speed',
  crosswind: 'speed',
  spread: 'speed',
  visibility: 'visibility',
  cloud: 'height',
  tailwind: 'speed',
  gustCrosswind: 'speed',
  fog: 'height',
  lowCloud: 'percent',
  icing: 'temperature',
  precipitation: 'precipitation',
};

const isMinimum = (rule: RuleId) => rule === 'visibility' || rule === 'cloud';

/** A finding's numbers as they are shown, rounded alike so that they add up. */
export interface Figures {
  /** Without its unit, and after ≈ when estimated. */
  figure: string;
  unit: string;
  value: string;
  limit: string;
  gap: string;
  side: 'over' | 'at' | 'under';
}

export function figuresOf(format: Format, finding: Finding, hour: HourResult): Figures | null {
  const quantity = QUANTITIES[finding.rule];
  if (!quantity || finding.value === null || finding.limit === null) {
    return null;
  }
  const unit = format.units[quantity];
  const [value, limit] = [toShown(finding.value, unit), toShown(finding.limit, unit)];

  // A limit of 12.5 keeps its decimal, and a value gains one where it would otherwise equal its limit.
  let digits = Math.max(
    unit.digits,
    roundTo(limit, 1) === roundTo(limit, 4) && roundTo(limit, 1) % 1 !== 0 ? 1 : 0,
  );
  while (
    value !== limit &&
    roundTo(value, digits) === roundTo(limit, digits) &&
    digits < MOST_DIGITS
  ) {
    digits++;
  }

  const amount = (shown: number) => format.withUnit(quantity, format.number(shown, digits));
  const about = finding.rule === 'cloud' && hour.conditions.baseEstimated ? '≈' : '';
  return {
    figure: about + format.number(value, digits),
    unit: unit.symbol,
    value: about + amount(value),
    limit: amount(limit),
    gap: amount(Math.abs(roundTo(value, digits) - roundTo(limit, digits))),
    side: value > limit ? 'over' : value < limit ? 'under' : 'at',
  };
}

export interface Explanation {
  /** "Crosswind", for a cell. */
  short: string;
  /** "Crosswind 14 kt". */
  heading: string;
  /** "4 kt over your limit of 10 kt." */
  why: string;
  /** The value in the heading, if it has one. */
  figures: Figures | null;
}

/** A fog finding's number is a hint of damp air, not a measurement, so it stays out of headings. */
const headline = ({ rule }: Finding, figures: Figures | null) => (rule === 'fog' ? null : figures);

function headingOf(format: Format, finding: Finding, figures: Figures | null): string {
  const name = format.t(`rule.${finding.rule}.name`);
  const shown = headline(finding, figures);
  return shown ? `${name} ${shown.value}` : name;
}

function whyOf(
  format: Format,
  { rule }: Finding,
  figures: Figures | null,
  hour: HourResult,
  timeZone: string,
): string {
  const { t } = format;
  const { best, baseEstimated, missing } = hour.conditions;

  function measured(caveat: string | false = false): string {
    const { side, gap, limit } = figures!;
    const sentence = t(`measured.${isMinimum(rule) ? 'minimum' : 'maximum'}.${side}`, {
      gap,
      limit,
    });
    return caveat ? `${sentence} ${caveat}` : sentence;
  }

  switch (rule) {
    case 'mean':
    case 'gust':
    case 'spread':
    case 'visibility':
      return measured();
    case 'cloud':
      return measured(baseEstimated && t('measured.estimatedBase'));
    case 'gustCrosswind':
      return `${measured(best?.headingEstimated && t('measured.estimatedHeading'))} ${t('measured.gustOnly')}`;
    case 'crosswind':
    case 'tailwind':
      return measured(best?.headingEstimated && t('measured.estimatedHeading'));
    case 'worsening': {
      const { finding, hour: next } = hour.coming!;
      return t('rule.worsening.why', {
        time: format.clock(toInstant(Date.parse(hour.time) + HOUR_MS), timeZone),
        coming: uncapitalised(headingOf(format, finding, figuresOf(format, finding, next))),
      });
    }
    case 'missing':
      return t('rule.missing.why', {
        fields: missing.map(field => t(`field.${field}`)).join(', '),
      });
    default:
      if (!figures && (rule === 'downpour' || rule === 'fog')) {
        return t(`byCode.${rule}`);
      }
      return t(
        `rule.${rule}.why`,
        figures ? { value: figures.value, limit: figures.limit } : undefined,
      );
  }
}

export function explainFinding(
  format: Format,
  finding: Finding,
  hour: HourResult,
  timeZone: string,
): Explanation {
  const figures = figuresOf(format, finding, hour);
  return {
    short: format.t(`rule.${finding.rule}.short`),
    heading: headingOf(format, finding, figures),
    why: whyOf(format, finding, figures, hour, timeZone),
    figures: headline(finding, figures),
  };
}
