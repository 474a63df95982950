import { OPEN_METEO_URL } from '../openMeteo/request';
import type { WeatherSource } from './contracts';

export const weatherSource: WeatherSource = { url: OPEN_METEO_URL, demoNotice: null };
