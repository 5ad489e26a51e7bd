import path from 'node:path';

export const TOOLS_DIRECTORY = path.dirname(import.meta.dirname);
export const REPOSITORY_DIRECTORY = path.dirname(TOOLS_DIRECTORY);
