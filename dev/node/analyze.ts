import {parseArgs} from 'node:util';

import {z} from 'zod';

import {analyzeClip} from 'features/analysis';
import {HANDEDNESSES, STROKE_IDS} from 'features/strokes';

import {createNodeRequest} from './createNodeRequest';
import {formatSummary} from './formatSummary';
import {createInferenceMeter} from './inferenceMeter';
import {writeOverlay} from './writeOverlay';

const USAGE =
  'Usage: npm run analyze -- CLIP --stroke STROKE [--handedness right|left] [--json] [--overlay OUTPUT.png]';

const optionsSchema = z.object({
  clip: z.string('CLIP is required'),
  stroke: z.enum(STROKE_IDS),
  handedness: z.enum(HANDEDNESSES).default('right'),
  json: z.boolean().default(false),
  overlay: z.string().optional(),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      stroke: {type: 'string'},
      handedness: {type: 'string'},
      json: {type: 'boolean'},
      overlay: {type: 'string'},
    },
  });
  const {data, error} = optionsSchema.safeParse({
    ...values,
    clip: positionals[0],
  });
  if (error) {
    throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  }
  return data;
}

async function main(): Promise<void> {
  const options = parseOptions();
  const request = await createNodeRequest(
    options.clip,
    options.stroke,
    options.handedness,
  );
  const {models, counts} = createInferenceMeter(request.models);
  const outcome = await analyzeClip({...request, models});
  if (outcome.status === 'failed') {
    const summary = `No score: ${outcome.failureReason} (${outcome.detail})`;
    console.log(options.json ? JSON.stringify(outcome) : summary);
  }
  if (outcome.status === 'done') {
    const {status, rating} = outcome;
    const {detector, poseLite, poseFull, racket} = counts;
    const inferenceCounts = {detector, pose: poseLite + poseFull, racket};
    console.log(
      options.json
        ? JSON.stringify({status, ...rating, inferenceCounts})
        : formatSummary(rating),
    );
    if (options.overlay) {
      await writeOverlay(options.clip, rating, options.overlay);
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
