import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../../device/sharing';
import { DownloadError } from '../../utils/downloadError';
import { writeWorkbook } from '../../utils/workbook';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  FileMode: { ReadOnly: 'r' },
  Directory: class {
    create() {}
  },
  File: class {
    static createDownloadTask = jest.fn();

    constructor(_directory, name) {
      this.uri = `file:///cache/shared/${name}`;
    }

    open() {
      const handle = { offset: 0, size: this.bytes.length, close() {} };
      handle.readBytes = (length) => this.bytes.subarray(handle.offset, handle.offset + length);
      return handle;
    }
  },
}));

const column = { header: 'product', type: 'text', width: 10, numberFormat: '@' };
const buildFile = () => writeWorkbook([{ name: 'Sales', columns: [column], rows: [['Milk']] }]);

/** Runs shareDownload against a task that writes what `receive(options)` returns. */
function download(receive, onProgress = () => {}) {
  File.createDownloadTask.mockImplementation((_url, file, options) => ({
    async downloadAsync() {
      file.bytes = await receive(options);
    },
  }));
  return sharing.shareDownload({
    url: 'https://api.example.com/file',
    fileName: 'a.xlsx',
    mimeType: 'xlsx',
    onProgress,
  });
}

beforeEach(() => jest.clearAllMocks());

test('a complete download is shared', async () => {
  await download(buildFile);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/a.xlsx', { mimeType: 'xlsx' });
});

test('progress is reported as a fraction', async () => {
  const onProgress = jest.fn();

  await download((options) => {
    options.onProgress({ bytesWritten: 25, totalBytes: 100 });
    return buildFile();
  }, onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  ['a truncated file', async () => (await buildFile()).subarray(0, -1)],
  ['an empty file', async () => new Uint8Array()],
  ["a captive portal's page", async () => Buffer.from('<html><body>Sign in to this network</body></html>')],
  ['a refused request', () => Promise.reject(new Error('HTTP 503'))],
])('%s is not shared', async (_description, receive) => {
  await expect(download(receive)).rejects.toThrow(DownloadError);

  expect(shareAsync).not.toHaveBeenCalled();
});
