import type { RequiredField } from '../flying/conditions';
import type { RuleId } from '../flying/rules';
import type { UnknownReason } from '../flying/slots';

interface Words {
  /** Fits a cell of the week's grid. */
  short: string;
  /** Heads a finding, before its value if it has one. */
  name: string;
  /** Follows the heading. Limits that are measured share the sentences under `measured`. */
  why?: string;
}

export const rulesEn = {
  rule: {
    closed: {
      short: 'Closed',
      name: 'Closed runways',
      why: 'Every runway here is marked as closed.',
    },
    thunderstorm: {
      short: 'Thunder',
      name: 'Thunderstorm',
      why: 'A thunderstorm is forecast. It is red whatever the wind.',
    },
    freezing: {
      short: 'Freezing',
      name: 'Freezing rain',
      why: 'Freezing rain or drizzle is forecast. It turns to ice on the airframe.',
    },
    downpour: {
      short: 'Downpour',
      name: 'Downpour',
      why: 'Red from {{limit}} of rain or snow in an hour.',
    },
    mean: { short: 'Wind', name: 'Wind' },
    gust: { short: 'Gusts', name: 'Gusts' },
    crosswind: { short: 'Crosswind', name: 'Crosswind' },
    spread: { short: 'Gust spread', name: 'Gust spread' },
    visibility: { short: 'Visibility', name: 'Visibility' },
    cloud: { short: 'Cloud base', name: 'Cloud base' },
    tailwind: { short: 'Tailwind', name: 'Tailwind' },
    gustCrosswind: { short: 'Gust across', name: 'Gust across the runway' },
    fog: {
      short: 'Fog risk',
      name: 'Fog risk',
      why: 'Little low cloud, but the air is damp enough for mist or cloud at about {{value}}. Your minimum is {{limit}}.',
    },
    lowCloud: {
      short: 'Low cloud',
      name: 'Low cloud',
      why: 'Over {{limit}} of the sky, and its base is not known.',
    },
    snow: {
      short: 'Snow',
      name: 'Snow',
      why: 'Snow is forecast. It can cut visibility and cover the runway.',
    },
    icing: {
      short: 'Icing',
      name: 'Icing risk',
      why: 'Rain or snow at {{limit}} or colder can freeze on the airframe.',
    },
    precipitation: {
      short: 'Rain',
      name: 'Rain or snow',
      why: 'More than {{limit}} in an hour is yellow.',
    },
    worsening: {
      short: 'Worsening',
      name: 'Worsening',
      why: 'By {{time}}: {{coming}}. It may begin within this hour.',
    },
    noRunway: {
      short: 'No runway',
      name: 'No runway',
      why: 'No open runway with a heading is known, so the crosswind cannot be checked.',
    },
    missing: {
      short: 'Data gap',
      name: 'Data gap',
      why: 'The forecast lacks {{fields}}. What is unknown is never green.',
    },
  } satisfies Record<RuleId, Words>,
  /** For a rule that fired on a weather code, which has no value. */
  byCode: {
    downpour: 'Heavy rain or snow is forecast.',
    fog: 'Fog is forecast.',
  },
  measured: {
    maximum: {
      over: '{{gap}} over your limit of {{limit}}.',
      at: 'Right at your limit of {{limit}}.',
      under: '{{gap}} under your limit of {{limit}}.',
    },
    minimum: {
      over: '{{gap}} above your minimum of {{limit}}.',
      at: 'Right at your minimum of {{limit}}.',
      under: '{{gap}} below your minimum of {{limit}}.',
    },
    gustOnly: 'In a gust this is yellow, not red.',
    estimatedBase: 'The base is an estimate, not a ceiling.',
    estimatedHeading: 'The runway’s heading is an estimate.',
  },
  verdict: {
    at: '{{finding}} at {{time}}',
    withinShort: 'In limits',
    within: 'Within limits',
    closest: 'Closest: {{finding}}.',
  },
  field: {
    windKt: 'wind speed',
    windDirDeg: 'wind direction',
    gustKt: 'gusts',
    visM: 'visibility',
    lowCloudPct: 'low cloud',
    precipMm: 'precipitation',
    tempC: 'temperature',
    qnhHpa: 'pressure',
  } satisfies Record<RequiredField, string>,
  unknown: {
    expired: {
      short: 'Too old',
      name: 'Forecast too old',
      why: 'It is over 48 hours old, so nothing is judged. Refresh it.',
    },
    notCovered: {
      short: 'No data',
      name: 'Not covered',
      why: 'The saved forecast has none of these hours. Refresh it.',
    },
    noDaylight: {
      short: 'Dark',
      name: 'No daylight',
      why: 'No hour of this slot lies between dawn and dusk.',
    },
  } satisfies Record<UnknownReason, Words>,
};
