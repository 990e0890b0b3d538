import { createScanFilter } from '../../utils/barcode';

const FRAME = { type: 'ean13', data: '4006381333931' };

test('30 frames of one barcode are one scan', () => {
  const isNewScan = createScanFilter();

  const scans = Array.from({ length: 30 }, (_, index) => isNewScan(FRAME, index * 100)).filter(Boolean);

  expect(scans).toHaveLength(1);
});

test('a barcode counts again after it was out of view', () => {
  const isNewScan = createScanFilter();
  isNewScan(FRAME, 0);

  expect(isNewScan(FRAME, 1500)).toBe(true);
});

test('two barcodes in view at once count once each', () => {
  const isNewScan = createScanFilter();
  const other = { type: 'ean8', data: '96385074' };

  expect([FRAME, other, FRAME, other].map((frame, index) => isNewScan(frame, index))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a UPC-A that iOS reports as ean13 is a scan', () => {
  expect(createScanFilter()({ type: 'ean13', data: '036000291452' }, 0)).toBe(true);
});

test.each([undefined, '', '4006381333932'])('the EAN-13 frame %j is ignored', (data) => {
  expect(createScanFilter()({ type: 'ean13', data }, 0)).toBe(false);
});
