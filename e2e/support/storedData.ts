import type {Page} from '@playwright/test';

import type {StrokeRating} from 'features/analysis';

/** Returns the path of every file in the origin private file system. */
export function listStoredFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    async function listFiles(directory: FileSystemDirectoryHandle) {
      const paths: string[] = [];
      for await (const [name, handle] of directory) {
        if (handle instanceof FileSystemDirectoryHandle) {
          const childPaths = await listFiles(handle);
          paths.push(...childPaths.map(path => `${name}/${path}`));
        } else {
          paths.push(name);
        }
      }
      return paths;
    }
    return listFiles(await navigator.storage.getDirectory());
  });
}

/** Returns the rating of the only stored analysis. */
export async function readStoredRating(page: Page): Promise<StrokeRating> {
  const paths = await listStoredFiles(page);
  const [ratingPath] = paths.filter(path => path.endsWith('/rating.json'));
  return page.evaluate(
    async directoryNames => {
      let directory = await navigator.storage.getDirectory();
      for (const name of directoryNames) {
        directory = await directory.getDirectoryHandle(name);
      }
      const handle = await directory.getFileHandle('rating.json');
      return new Response(await handle.getFile()).json();
    },
    ratingPath.split('/').slice(0, -1),
  );
}
