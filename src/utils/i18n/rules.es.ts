import type { rulesEn } from './rules.en';

export const rulesEs: typeof rulesEn = {
  rule: {
    closed: {
      short: 'Cerrado',
      name: 'Campo cerrado',
      why: 'Todas sus pistas están marcadas como cerradas.',
    },
    thunderstorm: {
      short: 'Tormenta',
      name: 'Tormenta',
      why: 'Se prevé tormenta. Es rojo sea cual sea el viento.',
    },
    freezing: {
      short: 'Engelante',
      name: 'Lluvia engelante',
      why: 'Se prevé lluvia o llovizna engelante. Forma hielo en el avión.',
    },
    downpour: {
      short: 'Aguacero',
      name: 'Aguacero',
      why: 'Es rojo desde {{limit}} de lluvia o nieve en una hora.',
    },
    mean: { short: 'Viento', name: 'Viento' },
    gust: { short: 'Rachas', name: 'Rachas' },
    crosswind: { short: 'V. cruzado', name: 'Viento cruzado' },
    spread: { short: 'Dif. racha', name: 'Diferencia de racha' },
    visibility: { short: 'Visibilidad', name: 'Visibilidad' },
    cloud: { short: 'Base nubes', name: 'Base de nubes' },
    tailwind: { short: 'V. de cola', name: 'Viento de cola' },
    gustCrosswind: { short: 'Racha cruz.', name: 'Racha cruzada' },
    fog: {
      short: 'Niebla',
      name: 'Riesgo de niebla',
      why: 'Hay pocas nubes bajas, pero el aire es tan húmedo que puede formarse bruma o nubes a unos {{value}}. Tu mínimo es {{limit}}.',
    },
    lowCloud: {
      short: 'Nubes bajas',
      name: 'Nubes bajas',
      why: 'Cubren más del {{limit}} del cielo y no se conoce su base.',
    },
    snow: {
      short: 'Nieve',
      name: 'Nieve',
      why: 'Se prevé nieve. Puede reducir la visibilidad y cubrir la pista.',
    },
    icing: {
      short: 'Hielo',
      name: 'Riesgo de hielo',
      why: 'La lluvia o la nieve a {{limit}} o menos puede causar engelamiento.',
    },
    precipitation: {
      short: 'Lluvia',
      name: 'Lluvia o nieve',
      why: 'Más de {{limit}} en una hora es amarillo.',
    },
    worsening: {
      short: 'Empeora',
      name: 'Empeora',
      why: 'Previsto a las {{time}}: {{coming}}. Puede empezar dentro de esta hora.',
    },
    noRunway: {
      short: 'Sin pista',
      name: 'Sin pista',
      why: 'No consta ninguna pista abierta con rumbo, así que no se puede comprobar el viento cruzado.',
    },
    missing: {
      short: 'Faltan datos',
      name: 'Faltan datos',
      why: 'La previsión no trae {{fields}}. Lo desconocido nunca es verde.',
    },
  },
  byCode: {
    downpour: 'Se prevé lluvia o nieve intensa.',
    fog: 'Se prevé niebla.',
  },
  measured: {
    maximum: {
      over: '{{gap}} por encima de tu límite de {{limit}}.',
      at: 'Justo en tu límite de {{limit}}.',
      under: '{{gap}} por debajo de tu límite de {{limit}}.',
    },
    minimum: {
      over: '{{gap}} por encima de tu mínimo de {{limit}}.',
      at: 'Justo en tu mínimo de {{limit}}.',
      under: '{{gap}} por debajo de tu mínimo de {{limit}}.',
    },
    gustOnly: 'En racha es amarillo, no rojo.',
    estimatedBase: 'La base es una estimación, no un techo de nubes.',
    estimatedHeading: 'El rumbo de la pista es estimado.',
  },
  verdict: {
    at: '{{finding}} a las {{time}}',
    withinShort: 'En límites',
    within: 'Dentro de límites',
    closest: 'Lo más ajustado: {{finding}}.',
  },
  field: {
    windKt: 'velocidad del viento',
    windDirDeg: 'dirección del viento',
    gustKt: 'rachas',
    visM: 'visibilidad',
    lowCloudPct: 'nubes bajas',
    precipMm: 'precipitación',
    tempC: 'temperatura',
    qnhHpa: 'presión',
  },
  unknown: {
    expired: {
      short: 'Caducada',
      name: 'Previsión caducada',
      why: 'Tiene más de 48 horas, así que no se valora nada. Actualízala.',
    },
    notCovered: {
      short: 'Sin datos',
      name: 'Sin previsión',
      why: 'La previsión guardada no incluye ninguna de estas horas. Actualízala.',
    },
    noDaylight: {
      short: 'De noche',
      name: 'Sin luz diurna',
      why: 'Ninguna hora de esta franja cae entre el alba y el anochecer.',
    },
  },
};
