import { act, screen, waitFor } from '@testing-library/react-native';

import { DownloadError } from '../../utils/downloadError';
import { STORE } from '../support/builders';
import { refuse } from '../support/fakeServer';
import { press, renderApp } from '../support/renderApp';

const SHEET = {
  name: 'Sales',
  columns: [{ header: 'product', type: 'text', width: 10, numberFormat: '@' }],
  rows: [['Milk']],
};
const SMALL_EXPORT = { fileName: 'small.xlsx', rowCount: 1, sheets: [SHEET] };
const LARGE_EXPORT = { fileName: 'large.xlsx', rowCount: 400_000 };

async function openExport(getExport) {
  const app = await renderApp({ routes: { 'GET /exports/:dataSet': getExport } });
  await press(/More/, 'tab');
  await press('Export');
  return app;
}

/** Starts a large export whose download never ends, and returns the options of shareDownload. */
async function startDownload() {
  const { device } = await openExport(() => LARGE_EXPORT);
  device.sharing.shareDownload.mockReturnValue(new Promise(() => {}));
  await press('Export to Excel');
  return device.sharing.shareDownload.mock.lastCall[0];
}

test('a small data set is written on the phone and shared', async () => {
  const { device } = await openExport(() => SMALL_EXPORT);

  await press('Export to Excel');

  await waitFor(() =>
    expect(device.sharing.shareBytes).toHaveBeenCalledWith(expect.objectContaining({ fileName: 'small.xlsx' })),
  );
});

test('the chosen data set is requested for the store', async () => {
  const { server } = await openExport(() => LARGE_EXPORT);

  await press(/Stock movements/, 'radio');
  await press('Export to Excel');

  expect(server.requests.at(-1)).toMatchObject({ route: 'GET /exports/movements', params: { storeId: STORE.id } });
});

test("a large data set is downloaded with the session's token", async () => {
  expect(await startDownload()).toMatchObject({
    url: expect.stringMatching(/^https:\/\/api\.example\.com\/exports\/sales\/file\?from=/),
    headers: { Authorization: 'Bearer test-token' },
    fileName: 'large.xlsx',
  });
});

test('a download shows its progress', async () => {
  const { onProgress } = await startDownload();

  await act(async () => onProgress(0.4));

  expect(screen.getByText('Downloading, 40%')).toBeOnTheScreen();
});

test('Cancel aborts the download', async () => {
  const { signal } = await startDownload();

  await press('Cancel');

  expect(signal.aborted).toBe(true);
});

test('an export that is cancelled while it collects shares nothing', async () => {
  let respond;
  const { device } = await openExport(() => new Promise((resolve) => (respond = resolve)));
  await press('Export to Excel');

  await press('Cancel');
  await act(async () => respond(LARGE_EXPORT));

  expect(device.sharing.shareDownload).not.toHaveBeenCalled();
});

test('a failed download is explained', async () => {
  const { device } = await openExport(() => LARGE_EXPORT);
  device.sharing.shareDownload.mockRejectedValue(new DownloadError('HTTP 503'));

  await press('Export to Excel');

  expect(await screen.findByText(/The file did not arrive in full/)).toBeOnTheScreen();
});

test('an empty data set is explained', async () => {
  await openExport(() => ({ ...SMALL_EXPORT, rowCount: 0 }));

  await press('Export to Excel');

  expect(await screen.findByText('There is nothing to export for this choice.')).toBeOnTheScreen();
});

test("a range beyond Excel's row limit is refused with advice", async () => {
  await openExport(() => refuse(422, 'export_too_large'));

  await press('Export to Excel');

  expect(await screen.findByText(/Choose a shorter period or one store/)).toBeOnTheScreen();
});

test('offline, Export needs a connection', async () => {
  const { device } = await openExport(() => SMALL_EXPORT);

  await act(async () => device.network.setConnected(false));

  expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
});
