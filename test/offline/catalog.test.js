import { createCatalog } from '../../offline/catalog';
import { createMemoryFiles } from '../../utils/memoryFiles';
import { buildProduct } from '../support/builders';

const FILE_NAME = 'catalog.jsonl';

/** Opens a catalog whose server answers with pages in turn. */
async function openCatalog(files, pages = []) {
  const listProducts = jest.fn();
  pages.forEach((page, index) =>
    listProducts.mockResolvedValueOnce({ items: [], cursor: `cursor-${index}`, hasMore: false, ...page }),
  );
  const catalog = createCatalog({ api: { listProducts }, files, filePrefix: '', reportError() {} });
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
