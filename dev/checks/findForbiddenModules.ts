import {relative, sep} from 'node:path';

const FORBIDDEN_PATH_PATTERN =
  /^(dev|e2e|samples|tools)\/|node_modules\/(react-dom|react-native-web)\//;

/** Returns, relative to `projectRoot`, the `modulePaths` that a release bundle must not hold. */
export function findForbiddenModules(
  modulePaths: string[],
  projectRoot: string,
): string[] {
  return modulePaths
    .map(modulePath => relative(projectRoot, modulePath).split(sep).join('/'))
    .filter(relativePath => FORBIDDEN_PATH_PATTERN.test(relativePath));
}
