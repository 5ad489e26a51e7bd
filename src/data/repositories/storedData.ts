import {KEY_PREFIX} from 'redux-persist';
import {z} from 'zod';

import {HANDEDNESSES} from 'features/strokes';
import {entitlementSchema} from 'features/subscription';
import type {KeyValueStorage} from 'services/keyValueStorage';

import {type AnalysisRecords, readRecords} from './analysisRecords';
import {pendingAnalysisSchema} from './recordSchemas';

/** Covers the persisted state, the records and the files. */
export const FORMAT_VERSION = 1;
export const PERSIST_KEY = 'root';
export const STATE_KEY = KEY_PREFIX + PERSIST_KEY;

const versionSchema = z.object({_persist: z.object({version: z.int()})});

export const persistedStateSchema = z.object({
  settings: z.object({
    handedness: z.enum(HANDEDNESSES),
    language: z.enum(['system', 'en', 'de', 'es']),
    onboarded: z.boolean(),
  }),
  quota: z.object({freeOwnUsed: z.int().min(0)}),
  entitlement: entitlementSchema,
  pendingAnalysis: pendingAnalysisSchema.nullable(),
});
export type PersistedState = z.infer<typeof persistedStateSchema>;

export interface StoredData {
  /** Null on the first launch. */
  state: PersistedState | null;
  records: AnalysisRecords;
}

export type ReadFailure = 'read_failed' | 'corrupt' | 'newer_version';

class NewerVersionError extends Error {}

/** Reads and validates what a launch needs. It never writes. */
export async function readStoredData(
  storage: KeyValueStorage,
): Promise<StoredData> {
  const [state, records] = await Promise.all([
    readPersistedState(storage),
    readRecords(storage),
  ]);
  return {state, records};
}

/** Skips the persisted state, so that a store created from the result replaces it. */
export async function readRecordsOnly(
  storage: KeyValueStorage,
): Promise<StoredData> {
  return {state: null, records: await readRecords(storage)};
}

/** Maps a rejection of `readStoredData` to its cause. */
export function classifyReadError(error: unknown): ReadFailure {
  if (error instanceof NewerVersionError) {
    return 'newer_version';
  }
  const isCorrupt = error instanceof SyntaxError || error instanceof z.ZodError;
  return isCorrupt ? 'corrupt' : 'read_failed';
}

async function readPersistedState(
  storage: KeyValueStorage,
): Promise<PersistedState | null> {
  const json = await storage.getItem(STATE_KEY);
  if (json === null) {
    return null;
  }
  const state = parseSlices(json);
  const {version} = versionSchema.parse(state)._persist;
  if (version > FORMAT_VERSION) {
    throw new NewerVersionError(
      `format version is ${version}, expected at most ${FORMAT_VERSION}`,
    );
  }
  return persistedStateSchema.parse(state);
}

/** redux-persist serialises each slice, then the object that holds them. */
function parseSlices(json: string): Record<string, unknown> {
  const slices = z.record(z.string(), z.string()).parse(JSON.parse(json));
  return Object.fromEntries(
    Object.entries(slices).map(([name, slice]) => [name, JSON.parse(slice)]),
  );
}
