import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';

import {findForbiddenModules} from './findForbiddenModules';

const PROJECT_ROOT = join(__dirname, '../..');
const HERMESC_PATH_BY_HOST: Record<string, string> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, path: string): string {
  return join(dirname(require.resolve(`${packageName}/package.json`)), path);
}

/** Writes the release bundle and returns the absolute paths of its modules. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    process.execPath,
    [
      resolvePackageFile('react-native', 'cli.js'),
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      // Release builds leave minification to hermesc.
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {cwd: PROJECT_ROOT},
  );
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    resolvePackageFile(
      'hermes-compiler',
      HERMESC_PATH_BY_HOST[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return statSync(bytecodePath).size;
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const modulePaths = buildBundle(platform, bundlePath);
  for (const path of findForbiddenModules(modulePaths, PROJECT_ROOT)) {
    console.error(`${platform}: the release bundle must not contain ${path}`);
    process.exitCode = 1;
  }
  const sizeMegabytes = (compileBundle(bundlePath) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${sizeMegabytes} MB of Hermes bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'palascope-bundles-'));
try {
  checkBundle('ios', temporaryDirectory);
  checkBundle('android', temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, {recursive: true});
}
