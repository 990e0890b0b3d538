import { sumBy } from './decimal';
import { multiplyPrice } from './pricing';
import { listTaxesByRate, splitPayment } from './sale';

// The screen and the printed receipt both take their text from here. `format` is the result of createFormatter.

/** Returns the text of a sale line. `amount` precedes discount and added tax, so the amounts add up to the subtotal. */
export function describeSaleLine(line, { t, format }) {
  const quantity = format.formatQuantity(line.qty, line.unit);
  const details = [
    t('checkout.receipt.quantityAtPrice', { quantity, price: format.formatMoney(line.price) }),
    line.taxRate > 0 && t('checkout.receipt.tax', { rate: format.formatPercent(line.taxRate) }),
  ];
  return {
    name: line.name,
    detail: details.filter(Boolean).join(' · '),
    discount:
      line.discount > 0 ? t('checkout.receipt.lineDiscount', { amount: format.formatMoney(line.discount) }) : '',
    amount: format.formatMoney(multiplyPrice(line.qty, line.price)),
  };
}

/** Returns the `{ label, value, isTotal? }` rows from the subtotal to the total, with discount and tax by rate. */
export function listTotalRows({ lines, total, taxIncluded }, { t, format }) {
  const { formatMoney, formatPercent } = format;
  const subtotal = sumBy(lines, (line) => multiplyPrice(line.qty, line.price));
  const discount = sumBy(lines, (line) => line.discount ?? 0);
  const taxRows = listTaxesByRate(lines).map(({ taxRate, tax }) => ({
    label: t(taxIncluded ? 'checkout.receipt.includedTax' : 'checkout.receipt.tax', { rate: formatPercent(taxRate) }),
    value: formatMoney(tax),
  }));
  const adjustmentRows = [
    ...(discount > 0
      ? [{ label: t('checkout.discount.title'), value: t('format.decrease', { value: formatMoney(discount) }) }]
      : []),
    ...(taxIncluded ? [] : taxRows),
  ];
  return [
    ...(adjustmentRows.length > 0 ? [{ label: t('checkout.receipt.subtotal'), value: formatMoney(subtotal) }] : []),
    ...adjustmentRows,
    { label: t('common.total'), value: formatMoney(total), isTotal: true },
    ...(taxIncluded ? taxRows : []),
  ];
}

/** Returns the `{ label, value }` rows for what the customer handed over and got back. */
export function listPaymentRows(sale, { t, format }) {
  const { cashAmount, cardAmount } = splitPayment(sale);
  return [
    sale.method !== 'cash' && { label: t('methods.card'), value: format.formatMoney(cardAmount) },
    sale.method !== 'card' && { label: t('methods.cash'), value: format.formatMoney(sale.tendered ?? cashAmount) },
    sale.change > 0 && { label: t('checkout.receipt.changeGiven'), value: format.formatMoney(sale.change) },
  ].filter(Boolean);
}
