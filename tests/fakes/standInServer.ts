import { listen } from '../../scripts/server/serve';
import { answerForecast, FORECAST_PATH, type Behaviour } from '../../scripts/server/standIn';

/** The stand-in weather service on a free loopback port. */
export async function startStandIn() {
  const state = { behaviour: { kind: 'madeUp' } as Behaviour, requests: [] as string[] };
  const { url, close } = await listen((request, response) => {
    state.requests.push(request.url!);
    answerForecast(request, response, state.behaviour);
  });
  return Object.assign(state, { url: url + FORECAST_PATH, close });
}
