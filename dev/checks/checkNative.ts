/** Checks what can be checked of the native module without a platform SDK. */
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const MODULE_NAME = 'palascope-native';
const MODULE_DIRECTORY = join('modules', MODULE_NAME);
const GENERATED_DIRECTORY = join(MODULE_DIRECTORY, 'nitrogen', 'generated');

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, {platforms: Record<string, object | null>}>
  >;
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    execFileSync('npx', ['react-native', 'config'], {encoding: 'utf8'}),
  );
  for (const platform of ['ios', 'android']) {
    if (!config.dependencies[MODULE_NAME]?.platforms[platform]) {
      throw new Error(
        `Autolinking does not find ${MODULE_NAME} on ${platform}`,
      );
    }
  }
}

function checkGeneratedCode(): void {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'nitrogen-'));
  const expectedDirectory = join(temporaryDirectory, 'nitrogen', 'generated');
  try {
    execFileSync('npx', ['nitrogen', '--out', expectedDirectory], {
      cwd: MODULE_DIRECTORY,
    });
    const {status} = spawnSync(
      'diff',
      ['--recursive', '--brief', GENERATED_DIRECTORY, expectedDirectory],
      {stdio: 'inherit'},
    );
    if (status !== 0) {
      throw new Error(
        `${GENERATED_DIRECTORY} is out of date: run "npx nitrogen" in ${MODULE_DIRECTORY}`,
      );
    }
  } finally {
    rmSync(temporaryDirectory, {recursive: true});
  }
}

checkAutolinking();
checkGeneratedCode();
console.log(`${MODULE_NAME} is autolinked, and its generated code is current.`);
