import {createReadStream, readdirSync} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {dirname, extname, join} from 'node:path';

const PAGE_PATH = join(__dirname, '../index.html');
const LITERT_DIRECTORY = join(
  dirname(require.resolve('@litertjs/core/package.json')),
  'wasm',
);

const FILE_PATH_BY_URL_PATH = new Map([
  ['/', PAGE_PATH],
  ['/phone', PAGE_PATH],
  ...readdirSync(LITERT_DIRECTORY).map(
    name => [`/litert/${name}`, join(LITERT_DIRECTORY, name)] as const,
  ),
]);

const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Middleware for the files that Metro does not serve: the page and the LiteRT runtime. */
export function serveStaticFile(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const [urlPath] = (request.url ?? '').split('?');
  const filePath = FILE_PATH_BY_URL_PATH.get(urlPath);
  if (!filePath) {
    next();
    return;
  }
  response.setHeader(
    'Content-Type',
    CONTENT_TYPE_BY_EXTENSION[extname(filePath)],
  );
  createReadStream(filePath).pipe(response);
}
