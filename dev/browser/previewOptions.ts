import {z} from 'zod';

import {ANALYSIS_FAILURES} from 'features/history';

/** The preview's URL parameters; docs/development.md describes them. */
const previewOptionsSchema = z.strictObject({
  history: z.enum(['empty', 'sample', 'corrupt']).optional(),
  failure: z.enum(ANALYSIS_FAILURES).optional(),
  freeUsed: z.enum(['0', '1', '2']).transform(Number).optional(),
  billing: z
    .enum([
      'pro',
      'legacy',
      'no-trial',
      'offline',
      'timeout',
      'refused',
      'cancelled',
      'pending',
    ])
    .optional(),
  camera: z.enum(['asking', 'denied', 'unavailable', 'crash']).optional(),
  storage: z.enum(['full', 'unreadable', 'unwritable']).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = Object.fromEntries(new URLSearchParams(queryString));
  const result = previewOptionsSchema.safeParse(parameters);
  if (!result.success) {
    throw new Error(`Invalid URL parameters\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
