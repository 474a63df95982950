import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { answerForecast, FORECAST_PATH } from './standIn';

const LOOPBACK = '127.0.0.1';

/** Port 0 takes any that is free. */
export async function listen(listener: RequestListener, port = 0) {
  const server = createServer(listener).listen(port, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** The built web app in `folder`; as a demo, also the stand-in weather service. */
export function webApp(folder: string, { demo }: { demo: boolean }): RequestListener {
  const page = readFileSync(join(folder, 'index.html'), 'utf8').replace(
    '<html',
    demo ? '<html data-demo' : '<html',
  );
  // Every asset has a hash of its content in its name.
  const assets = sirv(folder, { maxAge: 365 * 24 * 3600, immutable: true });

  return (request, response) => {
    const path = request.url!.split('?')[0]!;
    if (demo && path === FORECAST_PATH) {
      answerForecast(request, response, { kind: 'madeUp' });
    } else if (path.startsWith('/assets/')) {
      assets(request, response);
    } else {
      // Any other address is one of the app's screens.
      response.writeHead(200, {
        'content-type': 'text/html; charset=utf-8',
        'cache-control': 'no-store',
      });
      response.end(page);
    }
  };
}
