import { conditionsOf, type Conditions } from './conditions';
import { densityAltitudeFt } from './densityAltitude';
import type { Airfield, HourColor, HourForecast, Instant, Limits } from './model';
import { RULE_IDS, RULES, type Context, type Finding, type RuleId } from './rules';
import { worseColor, worstFirst } from './severity';

export interface HourResult {
  time: Instant;
  color: HourColor;
  /** Null when green. */
  drivingRule: RuleId | null;
  /** Every rule that fired, in the table's order. */
  failures: RuleId[];
  /** Every verdict, green ones too, worst first: the first sets the light or is the closest limit. */
  checks: Finding[];
  /** The red and yellow ones among `checks`. */
  findings: Finding[];
  /** What the next hour brings, when `worsening` fired. */
  coming: { hour: HourResult; finding: Finding } | null;
  /** One end, such as "27". */
  bestRunway: string | null;
  headwindKt: number | null;
  crossKt: number | null;
  densityAltFt: number | null;
  conditions: Conditions;
}

const troubleIn = (hour: HourResult) =>
  hour.findings.find(
    ({ color, rule }) => color === 'red' || rule === 'gustCrosswind' || rule === 'precipitation',
  );

/** As `judgeHour`, for a caller that has judged the following hour already. */
export function judgeHourBefore(
  next: HourResult | undefined,
  hour: HourForecast,
  airfield: Airfield,
  limits: Limits,
): HourResult {
  const conditions = conditionsOf(hour, airfield, limits);
  const trouble = next && troubleIn(next);
  const context: Context = { limits, colorSoFar: 'green', troubleAhead: trouble !== undefined };
  const checks: Finding[] = [];
  const failures: RuleId[] = [];

  for (const rule of RULE_IDS) {
    const verdict = RULES[rule](conditions, context);
    if (verdict) {
      // Field by field: without a JIT, spreading here is among the slowest steps of a week.
      const { color, value, limit, margin, ratio } = verdict;
      checks.push({ rule, color, value, limit, margin, ratio });
      context.colorSoFar = worseColor(context.colorSoFar, color);
      if (color !== 'green') {
        failures.push(rule);
      }
    }
  }

  const findings = checks.sort(worstFirst).slice(0, failures.length);
  const { best } = conditions;
  return {
    time: hour.time,
    color: context.colorSoFar,
    drivingRule: findings[0]?.rule ?? null,
    failures,
    checks,
    findings,
    coming: failures.includes('worsening') ? { hour: next!, finding: trouble! } : null,
    bestRunway: best && best.name,
    headwindKt: best && best.headwindKt,
    crossKt: best && best.crossKt,
    densityAltFt: densityAltitudeFt(airfield.elevationFt, hour.qnhHpa, hour.tempC),
    conditions,
  };
}

/** One hour's light and every reason for it. `next` is the following hour's record. */
export const judgeHour = (
  hour: HourForecast,
  airfield: Airfield,
  limits: Limits,
  next?: HourForecast,
): HourResult =>
  judgeHourBefore(
    next && judgeHourBefore(undefined, next, airfield, limits),
    hour,
    airfield,
    limits,
  );

/** The finding that sets an hour's light or, in a green hour, the limit that comes closest. */
export const leadingCheck = (hour: HourResult): Finding =>
  // Never empty: the mean wind is either checked or reported missing.
  hour.checks[0]!;
