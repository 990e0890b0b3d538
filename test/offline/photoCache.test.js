import { ApiError, ConnectionError } from '../../api/errors';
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

describe('prefetching', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function createCacheForPhotos(photoCount) {
    const products = Array.from({ length: photoCount }, (_, index) => ({ photoId: `photo-${index}` }));
    const getProductPhoto = jest.fn(async () => new Uint8Array([1]));
    const files = createMemoryFiles();
    const listProducts = () => [{ name: 'Without photo' }, ...products];
    const cache = createPhotoCache({ api: { getProductPhoto }, files, filePrefix: '', listProducts });
    return { cache, files, getProductPhoto };
  }

  const runPrefetch = (cache) => Promise.allSettled([cache.prefetch(), jest.runAllTimersAsync()]);

  test('downloads only the photos that have no file', async () => {
    const { cache, getProductPhoto } = createCacheForPhotos(2);
    await cache.load('photo-0');

    await runPrefetch(cache);

    expect(getProductPhoto.mock.calls).toEqual([['photo-0'], ['photo-1']]);
  });

  test('downloads three photos at a time', async () => {
    const { cache, getProductPhoto } = createCacheForPhotos(10);
    getProductPhoto.mockReturnValue(new Promise(() => {}));

    cache.prefetch();
    await jest.runAllTimersAsync();

    expect(getProductPhoto).toHaveBeenCalledTimes(3);
  });

  test('skips a photo that the server refuses', async () => {
    const { cache, files, getProductPhoto } = createCacheForPhotos(5);
    getProductPhoto.mockRejectedValueOnce(new ApiError(404, { code: 'not_found' }));

    await runPrefetch(cache);

    expect(await files.listNames()).toHaveLength(4);
  });

  test('resumes after a lost connection', async () => {
    const { cache, files, getProductPhoto } = createCacheForPhotos(5);
    getProductPhoto.mockRejectedValueOnce(new ConnectionError());
    await runPrefetch(cache);

    await runPrefetch(cache);

    expect(await files.listNames()).toHaveLength(5);
  });

  test('writes no file after stop', async () => {
    const { cache, files, getProductPhoto } = createCacheForPhotos(5);
    getProductPhoto.mockImplementation(async () => {
      cache.stop();
      return new Uint8Array([1]);
    });

    await runPrefetch(cache);

    expect(await files.listNames()).toEqual([]);
  });
});
