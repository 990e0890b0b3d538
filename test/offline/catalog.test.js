import { ConnectionError } from '../../api/errors';
import { createCatalog } from '../../offline/catalog';
import { createMemoryFiles } from '../../utils/memoryFiles';
import { buildProduct } from '../support/builders';

const FILE_NAME = 'catalog.jsonl';

/** Opens a catalog whose server answers with pages in turn. */
async function openCatalog(files, pages = [], otherCalls) {
  const listProducts = jest.fn();
  pages.forEach((page, index) =>
    listProducts.mockResolvedValueOnce({ items: [], cursor: `cursor-${index}`, hasMore: false, ...page }),
  );
  const catalog = createCatalog({ api: { listProducts, ...otherCalls }, files, filePrefix: '', reportError() {} });
  await catalog.load();
  return { catalog, listProducts };
}

async function syncPages(files, pages) {
  const { catalog } = await openCatalog(files, pages);
  for (let index = 0; index < pages.length; index++) {
    await catalog.sync();
  }
}

test('the last of 40,000 products is found after a restart without a connection', async () => {
  const files = createMemoryFiles();
  const items = Array.from({ length: 40_000 }, (_, index) =>
    buildProduct({ id: `p${index}`, barcodes: [`code${index}`] }),
  );
  await syncPages(files, [{ items }]);

  const { catalog } = await openCatalog(files);

  expect(catalog.findByBarcode('code39999').id).toBe('p39999');
});

test('a deletion survives a restart', async () => {
  const files = createMemoryFiles();
  const product = buildProduct();
  await syncPages(files, [{ items: [product] }, { deletedIds: [product.id] }]);

  expect((await openCatalog(files)).catalog.search('')).toEqual([]);
});

test('a reset replaces the cached products', async () => {
  const files = createMemoryFiles();
  const restored = buildProduct();
  await syncPages(files, [{ items: [buildProduct()] }, { items: [restored], reset: true }]);

  expect((await openCatalog(files)).catalog.search('')).toEqual([restored]);
});

test('a change is appended without rewriting the file', async () => {
  const files = createMemoryFiles();
  jest.spyOn(files, 'writeText');

  await syncPages(files, [{ items: [buildProduct()] }, { items: [buildProduct()] }]);

  expect(files.writeText).not.toHaveBeenCalled();
});

test('the download resumes from the last intact page of a truncated file', async () => {
  const files = createMemoryFiles();
  await syncPages(files, [{ items: [buildProduct()] }, { items: [buildProduct()] }]);
  await files.writeText(FILE_NAME, (await files.readText(FILE_NAME)).slice(0, -20));
  const { catalog, listProducts } = await openCatalog(files, [{}]);

  await catalog.sync();

  expect(listProducts).toHaveBeenCalledWith({ cursor: 'cursor-0' });
});

test('a page that could not be saved is saved with the next one', async () => {
  const files = createMemoryFiles();
  jest.spyOn(files, 'appendText').mockRejectedValueOnce(new Error('disk full'));

  await syncPages(files, [{ items: [buildProduct()] }, { items: [buildProduct()] }]);

  expect((await openCatalog(files)).catalog.countProducts()).toBe(2);
});

test('an unreadable file is downloaded again', async () => {
  const files = createMemoryFiles();
  await syncPages(files, [{ items: [buildProduct()] }]);
  const product = buildProduct();
  jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('I/O error'));

  await syncPages(files, [{ items: [product] }]);

  expect((await openCatalog(files)).catalog.search('')).toEqual([product]);
});

test('a cursor that the server refuses starts the download again', async () => {
  const files = createMemoryFiles();
  await syncPages(files, [{ items: [buildProduct()] }]);
  const product = buildProduct();
  const { catalog, listProducts } = await openCatalog(files);
  listProducts
    .mockRejectedValueOnce({ code: 'invalid_cursor' })
    .mockResolvedValueOnce({ items: [product], cursor: 'end', hasMore: false });

  await catalog.sync();

  expect(catalog.search('')).toEqual([product]);
});

describe('after a product changes', () => {
  const product = buildProduct({ barcodes: [], category: 'Bakery', taxRate: 0 });

  /** Reads the catalog before the change too, so that a stale cached value would show. */
  async function readAfterChange(fields, read) {
    const { catalog } = await openCatalog(createMemoryFiles(), [
      { items: [product] },
      { items: [{ ...product, ...fields }] },
    ]);
    await catalog.sync();
    read(catalog);
    await catalog.sync();
    return read(catalog);
  }

  test('its new category is listed', async () => {
    expect(await readAfterChange({ category: 'Dairy' }, (catalog) => catalog.listCategories())).toEqual(['Dairy']);
  });

  test('its new tax rate counts', async () => {
    expect(await readAfterChange({ taxRate: 7 }, (catalog) => catalog.hasTaxRates())).toBe(true);
  });

  test('its first barcode removes it from the products without one', async () => {
    expect(await readAfterChange({ barcodes: ['B1'] }, (catalog) => catalog.listProductsWithoutBarcode())).toEqual([]);
  });
});

describe('photo prefetching', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const product = buildProduct({ photoId: 'first' });

  async function syncWithPhotos(pages, getProductPhoto) {
    const { catalog } = await openCatalog(createMemoryFiles(), pages, { getProductPhoto });
    for (let index = 0; index < pages.length; index++) {
      await catalog.sync();
      await jest.runAllTimersAsync();
    }
  }

  test('downloads a new photo', async () => {
    const getProductPhoto = jest.fn(async () => new Uint8Array([1]));

    await syncWithPhotos([{ items: [product] }, { items: [{ ...product, photoId: 'second' }] }], getProductPhoto);

    expect(getProductPhoto.mock.calls).toEqual([['first'], ['second']]);
  });

  test('resumes with the next sync after a failure, even without changes', async () => {
    const getProductPhoto = jest.fn(async () => new Uint8Array([1])).mockRejectedValueOnce(new ConnectionError());

    await syncWithPhotos([{ items: [product] }, {}], getProductPhoto);

    expect(getProductPhoto.mock.calls).toEqual([['first'], ['first']]);
  });
});
