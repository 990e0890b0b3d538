const { SEED, test } = require('../support/fixtures');

test.use({ isSeeded: true });

test('checkout', async ({ phone, server }) => {
  const products = await server.query(
    "SELECT barcodes FROM products WHERE active AND unit = 'pcs' AND barcodes <> '[]' ORDER BY name LIMIT 4",
  );
  await phone.signIn(SEED.ownerPhone);
  await phone.expectNoText('–');
  await phone.tap('Sell');
  await phone.saveScreenshot('checkout-empty');
  await phone.tap('Scan barcode');
  await phone.scan(...products.map(({ barcodes }) => barcodes[0]));
  await phone.saveScreenshot('checkout-scanner');
  await phone.tap(/^Done/);
  await phone.setOffline(true);
  await phone.saveScreenshot('checkout-offline');
  await phone.tap(/^Pay/);
  await phone.tapKeys('2000');
  await phone.saveScreenshot('checkout-payment');
  await phone.tap('Finish sale');
  await phone.saveScreenshot('checkout-summary');
});
