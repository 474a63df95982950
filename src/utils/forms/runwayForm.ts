import * as z from 'zod/mini';
import { angleBetween, wrap360 } from '../flying/angles';
import { declinationOn } from '../flying/declination';
import { completeDesignator, designatorHeadingDeg, endNames, swapEnds } from '../flying/designator';
import { RUNWAY_USES, type Position, type Runway } from '../flying/model';
import type { Format } from '../i18n/format';
import { newId } from '../ids/newId';
import { accepted, direction, freeText, optional, Refusal } from './fields';

/** A heading further than this from its designator is a slip, most often the other end's. */
const LARGEST_MISMATCH_DEG = 40;

export const runwayFields = (format: Format) =>
  z.object({
    id: z.string(),
    designator: freeText(format, 20),
    /** Blank takes the estimate from the designator. */
    heading: optional(format, direction(format)),
    use: z.enum(RUNWAY_USES),
    closed: z.boolean(),
  });

export type RunwayValues = z.input<ReturnType<typeof runwayFields>>;

export const blankRunway = (): RunwayValues => ({
  id: newId(),
  designator: '',
  heading: '',
  use: 'either',
  closed: false,
});

const headingText = (degrees: number) => String(degrees || 360).padStart(3, '0');

export const runwayValues = (runway: Runway): RunwayValues => ({
  id: runway.id,
  designator: runway.designator,
  heading:
    runway.headingTrueDeg === null || runway.headingEstimated
      ? ''
      : headingText(runway.headingTrueDeg),
  use: runway.use,
  closed: runway.closed,
});

/** The same runway with its other end first, which is the end that a one-way use names. */
export function swappedValues(format: Format, { designator, heading }: RunwayValues) {
  const degrees = accepted(direction(format), heading);
  return {
    designator: swapEnds(completeDesignator(designator) ?? designator),
    heading: degrees === null ? heading : headingText(wrap360(degrees + 180)),
  };
}

/** The catalogue holds some designators that could not be typed, such as ?/?. Left alone, they stand. */
export const typedDesignator = (text: string, before?: Runway) =>
  text === before?.designator ? text : completeDesignator(text);

export function estimatedHeadingDeg(designator: string, position: Position): number | null {
  const degrees = designatorHeadingDeg(designator, declinationOn(new Date())(position));
  return degrees === null ? null : wrap360(Math.round(degrees));
}

/** Null for a row that was left blank. */
export function readRunway(
  format: Format,
  { id, designator: text, heading, use, closed }: z.output<ReturnType<typeof runwayFields>>,
  position: Position,
  before?: Runway,
): Runway | Refusal | null {
  if (!text && heading === null) {
    return null;
  }
  const designator = typedDesignator(text, before);
  if (!designator) {
    return new Refusal(format.t('form.notDesignator'), 'designator');
  }

  const estimate = estimatedHeadingDeg(designator, position);
  const isAsBefore = designator === before?.designator && heading === before.headingTrueDeg;
  if (heading !== null && estimate !== null && !isAsBefore) {
    // Near the poles, runways are often numbered true without saying so.
    const readings = [estimate, designatorHeadingDeg(designator, 0)!];
    if (readings.every(degrees => angleBetween(heading, degrees) > LARGEST_MISMATCH_DEG)) {
      const values = { end: endNames(designator)[0], degrees: format.degrees(estimate) };
      return new Refusal(format.t('form.headingMismatch', values), 'heading');
    }
  }

  return {
    id,
    designator,
    headingTrueDeg: heading ?? estimate,
    headingEstimated: heading === null && estimate !== null,
    lengthFt: before?.lengthFt ?? null,
    surface: before?.surface ?? null,
    closed,
    use,
  };
}
