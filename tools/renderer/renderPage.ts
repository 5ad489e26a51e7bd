import {execSync} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {build} from 'esbuild';
import {chromium, type Browser} from 'playwright-core';
import type {BodyId} from './body/bodyVariants';
import {readBodyShape} from './body/readBodyShape';
import {TOOLS_DIRECTORY} from './paths';

type DataCallback = (bytes: Buffer) => void | Promise<void>;

export interface RenderPage {
  /**
   * Calls a function that the page passed to `exposeFunctions`. The argument
   * and the result are JSON; `onData` receives what it passes to `sendData`.
   */
  callFunction<Result>(
    name: string,
    argument: unknown,
    onData?: DataCallback,
  ): Promise<Result>;
  close(): Promise<void>;
}

function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: execSync('command -v chromium', {encoding: 'utf8'}).trim(),
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-watchdog',
      '--disable-accelerated-2d-canvas',
    ],
  });
}

async function handleRequest(
  request: IncomingMessage,
  onData?: DataCallback,
): Promise<string | Buffer> {
  const {pathname} = new URL(request.url ?? '/', 'http://127.0.0.1');
  if (pathname === '/data') {
    await onData?.(Buffer.concat(await request.toArray()));
    return '';
  }
  if (pathname.startsWith('/body-shapes/')) {
    return JSON.stringify(readBodyShape(path.basename(pathname) as BodyId));
  }
  if (pathname.startsWith('/node_modules/')) {
    return readFile(path.join(TOOLS_DIRECTORY, pathname));
  }
  return '<!doctype html>';
}

/** Bundles `entryPath` and runs it in headless Chromium with software WebGL. */
export async function openRenderPage(entryPath: string): Promise<RenderPage> {
  const {outputFiles} = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
  });
  const browser = await launchChromium();
  let currentCallback: DataCallback | undefined;
  const server = createServer((request, response) => {
    handleRequest(request, currentCallback).then(
      body => response.end(body),
      error => response.writeHead(500).end(String(error)),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const page = await browser.newPage();
  page.on('pageerror', console.error);
  page.on(
    'console',
    message => message.type() === 'error' && console.error(message.text()),
  );
  await page.goto(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
  );
  await page.addScriptTag({content: outputFiles[0].text});
  return {
    callFunction(name, argument, onData) {
      currentCallback = onData;
      return page.evaluate(
        `exposedFunctions.${name}(${JSON.stringify(argument)})`,
      );
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
