import {join} from 'node:path';

import {loadConfig, runServer} from 'metro';

import {serveStaticFile} from './serveStaticFile';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;
const ENTRY_POINTS = ['dev/index', 'dev/browser/modelWorker'];

async function servePreview(port: number): Promise<void> {
  const config = await loadConfig({
    config: join(__dirname, '../metro.config.js'),
    port,
  });
  await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [serveStaticFile],
  });

  // Metro bundles on the first request, and prints any error itself.
  const origin = `http://${HOST}:${port}`;
  for (const entryPoint of ENTRY_POINTS) {
    await fetch(`${origin}/${entryPoint}.bundle?platform=web`, {
      method: 'HEAD',
    });
  }
  console.log(`\nPalascope preview: ${origin}`);
}

servePreview(Number(process.env.PORT ?? DEFAULT_PORT)).catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to a free port.`
      : error,
  );
  process.exit(1);
});
