import {createFakeServices} from '../../../dev/fakeServices';
import {buildAnalysis} from '../../../dev/testing/builders';
import {storeAnalysis} from '../../../dev/testing/seedStorage';
import {removeOrphanedFiles} from './analysisRepository';

it('removes no file when the record keys cannot be read', async () => {
  const services = createFakeServices();
  await storeAnalysis(services, buildAnalysis());
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockRejectedValue(new Error('EIO'));

  await expect(removeOrphanedFiles(services, undefined)).rejects.toThrow('EIO');

  expect(services.fileStore.files.size).toBe(3);
});
