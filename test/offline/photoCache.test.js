import { createPhotoCache } from '../../offline/photoCache';
import { openServerSource } from '../../offline/serverSource';
import { createMemoryFiles } from '../../utils/memoryFiles';

async function createCacheWithPhoto() {
  const services = {
    api: { getProductPhoto: jest.fn(async () => new Uint8Array([1])) },
    device: { files: createMemoryFiles() },
  };
  const cache = createPhotoCache(await openServerSource(services, 'owner'));
  await cache.load('photo-1');
  return { cache, services, files: services.device.files };
}

test('a photo is downloaded once', async () => {
  const { cache, services } = await createCacheWithPhoto();

  await cache.load('photo-1');

  expect(services.api.getProductPhoto).toHaveBeenCalledTimes(1);
});

test('a replaced photo is deleted', async () => {
  const { cache, files } = await createCacheWithPhoto();

  await cache.removeReplaced([{ previous: { photoId: 'photo-1' }, next: { photoId: 'photo-2' } }]);

  expect(await files.listNames()).toEqual([]);
});

test('another change of the product keeps its photo', async () => {
  const { cache, files } = await createCacheWithPhoto();

  await cache.removeReplaced([{ previous: { photoId: 'photo-1' }, next: { photoId: 'photo-1' } }]);

  expect(await files.listNames()).toHaveLength(1);
});

test('opening another workspace deletes the photos', async () => {
  const { services, files } = await createCacheWithPhoto();

  await openServerSource(services, 'cashier');

  expect(await files.listNames()).toEqual([]);
});
