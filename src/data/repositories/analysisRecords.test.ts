import {createFakeKeyValueStorage} from '../../../dev/fakeKeyValueStorage';
import {buildAnalysis} from '../../../dev/testing/builders';
import {readRecords, writeRecord} from './analysisRecords';

it('reads 1,200 records in batches of at most 500 keys', async () => {
  const storage = createFakeKeyValueStorage();
  const analyses = Array.from({length: 1200}, () => buildAnalysis());
  await Promise.all(analyses.map(analysis => writeRecord(storage, analysis)));
  const getMany = jest.spyOn(storage, 'getMany');

  const records = await readRecords(storage);

  const batchSizes = getMany.mock.calls.map(([keys]) => keys.length);
  expect(batchSizes).toEqual([500, 500, 200]);
  expect(records).toEqual({analyses, unreadableCount: 0});
});

it.each([{score: 101}, {strokeId: 'lob'}, {createdAt: 'today'}, {id: ''}])(
  'counts a record with %j as unreadable',
  async invalidFields => {
    const storage = createFakeKeyValueStorage();
    const record = {...buildAnalysis({id: 'invalid'}), ...invalidFields};
    storage.items.set('analysis:invalid', JSON.stringify(record));

    expect(await readRecords(storage)).toEqual({
      analyses: [],
      unreadableCount: 1,
    });
  },
);
