import type {Analysis} from 'features/history';
import type {KeyValueStorage} from 'services/keyValueStorage';

import {analysisSchema} from './recordSchemas';

const KEY_PREFIX = 'analysis:';
/** SQLite before Android 12 binds at most 999 values in one statement. */
const KEY_BATCH_SIZE = 500;

export interface AnalysisRecords {
  analyses: Analysis[];
  /** Records that failed validation. They stay in storage with their files. */
  unreadableCount: number;
}

/** Includes the ids of unreadable records. */
export async function listRecordIds(
  storage: KeyValueStorage,
): Promise<string[]> {
  const keys = await listRecordKeys(storage);
  return keys.map(key => key.slice(KEY_PREFIX.length));
}

export async function readRecords(
  storage: KeyValueStorage,
): Promise<AnalysisRecords> {
  const keys = await listRecordKeys(storage);
  const batches = await Promise.all(
    splitIntoBatches(keys).map(batchKeys => storage.getMany(batchKeys)),
  );
  const analyses = batches
    .flatMap(batch => Object.values(batch))
    .map(parseRecord)
    .filter(analysis => analysis !== null);
  return {analyses, unreadableCount: keys.length - analyses.length};
}

export function writeRecord(
  storage: KeyValueStorage,
  analysis: Analysis,
): Promise<void> {
  return storage.setItem(KEY_PREFIX + analysis.id, JSON.stringify(analysis));
}

export function removeRecord(
  storage: KeyValueStorage,
  analysisId: string,
): Promise<void> {
  return storage.removeItem(KEY_PREFIX + analysisId);
}

export async function removeAllRecords(
  storage: KeyValueStorage,
): Promise<void> {
  for (const batchKeys of splitIntoBatches(await listRecordKeys(storage))) {
    await storage.removeMany(batchKeys);
  }
}

async function listRecordKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(KEY_PREFIX));
}

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += KEY_BATCH_SIZE) {
    batches.push(keys.slice(index, index + KEY_BATCH_SIZE));
  }
  return batches;
}

function parseRecord(json: string | null): Analysis | null {
  try {
    return json === null ? null : analysisSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
