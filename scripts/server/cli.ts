#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { listen, webApp } from './serve';

/** A browser keeps stored data per port, so the port is never changed unasked. */
const DEFAULT_PORT = '4170';

const USAGE = `Usage: airfield-go-no-go [--demo] [--port N]

  --demo    made-up weather, for a machine with no internet
  --port N  the port on 127.0.0.1 (default ${DEFAULT_PORT}); the browser keeps your data per port`;

async function main() {
  const { values } = parseArgs({
    options: {
      demo: { type: 'boolean', default: false },
      port: { type: 'string', default: DEFAULT_PORT },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    return console.log(USAGE);
  }
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65_535) {
    throw new Error(`--port takes a number from 0 to 65535, not "${values.port}"`);
  }
  const folder = fileURLToPath(new URL('../web', import.meta.url));
  const { url } = await listen(webApp(folder, values), Number(values.port));
  console.log(
    `Airfield Go/No-Go${values.demo ? ' (demo, with made-up weather)' : ''} is at ${url}`,
  );
}

main().catch((error: NodeJS.ErrnoException & { port?: number }) => {
  const cause =
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Stop what is using it, or choose another.`
      : error.message;
  console.error(`${cause}\n\n${USAGE}`);
  process.exitCode = 1;
});
