export type FailureKind =
  | 'unreachable'
  | 'timeout'
  | 'rateLimited'
  | 'refused'
  | 'serverError'
  | 'tooLarge'
  | 'notJson'
  | 'notForecast'
  | 'wrongUnits'
  | 'unequalLengths'
  | 'empty';

/** Why no forecast came. The screens translate `kind`; the message is for developers. */
export class ForecastFailure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, detail: string) {
    super(`No forecast (${kind}): ${detail}`);
    this.kind = kind;
  }
}
