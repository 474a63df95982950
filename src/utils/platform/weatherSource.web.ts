import { OPEN_METEO_URL } from '../openMeteo/request';
import type { WeatherSource } from './contracts';

/** Started with --demo, the server marks the page and answers the forecast call itself. */
export const weatherSource: WeatherSource = document.documentElement.hasAttribute('data-demo')
  ? {
      url: '/v1/forecast',
      demoNotice: {
        en: 'Demo: the weather is made up. Not for flying.',
        es: 'Demo: el tiempo es inventado. No sirve para volar.',
      },
    }
  : { url: OPEN_METEO_URL, demoNotice: null };
