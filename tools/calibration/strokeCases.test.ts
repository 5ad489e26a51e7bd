import assert from 'node:assert/strict';
import {it} from 'node:test';
import {STROKE_IDS} from 'features/strokes/types';
import {listHeaviestFaultNames} from './strokeCases';

for (const strokeId of STROKE_IDS) {
  it(`has a fault for each of the three heaviest criteria of ${strokeId}`, () => {
    assert.equal(listHeaviestFaultNames(strokeId).length, 3);
  });
}
