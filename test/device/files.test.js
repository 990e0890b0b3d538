import { Directory, Paths } from 'expo-file-system';

import { files } from '../../device/files';

// expo-file-system ships an in-memory mock of its native module, which jest-expo installs.
afterEach(() => new Directory(Paths.document, 'workspace').delete());

test('a missing file reads as null', async () => {
  expect(await files.readText('catalog.jsonl')).toBeNull();
});

test('writeText replaces the content', async () => {
  await files.writeText('catalog.jsonl', 'first');

  await files.writeText('catalog.jsonl', 'second');

  expect(await files.readText('catalog.jsonl')).toBe('second');
});

test('appendText creates the file and then extends it', async () => {
  await files.appendText('catalog.jsonl', 'first\n');

  await files.appendText('catalog.jsonl', 'second\n');

  expect(await files.readText('catalog.jsonl')).toBe('first\nsecond\n');
});

test('a removed file is no longer listed', async () => {
  await files.writeText('catalog.jsonl', 'products');
  await files.writeText('stock.jsonl', 'levels');

  await files.remove('catalog.jsonl');

  expect(await files.listNames()).toEqual(['stock.jsonl']);
});

test('a file can be removed twice', async () => {
  await files.writeText('photo.jpg', 'bytes');

  await Promise.all([files.remove('photo.jpg'), files.remove('photo.jpg')]);

  expect(await files.listNames()).toEqual([]);
});
