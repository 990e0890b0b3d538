import escapeHtml from 'escape-html';

import { describeSaleLine, listPaymentRows, listTotalRows } from './saleText';

// An 80 mm roll, in points. A longer receipt continues on further pages.
export const RECEIPT_PAGE_SIZE = { width: 227, height: 595 };

const STYLE = `
  @page { margin: 12pt; }
  body { max-width: 80mm; margin: 0 auto; font: 9pt/1.35 sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 13pt; }
  p { margin: 0; }
  header, footer { padding: 6pt 0; text-align: center; }
  table { width: 100%; padding: 4pt 0; border-top: 1px dashed; border-spacing: 0; }
  tr { break-inside: avoid; }
  td { padding: 2pt 0; vertical-align: top; }
  td + td { padding-left: 8pt; text-align: right; white-space: nowrap; }
  small { display: block; }
  .total { font-size: 12pt; font-weight: bold; }`;

function renderRow({ label, notes = [], value, isTotal }) {
  const noteHtml = notes.map((note) => `<small>${escapeHtml(note)}</small>`).join('');
  return `<tr${isTotal ? ' class="total"' : ''}><td>${escapeHtml(label)}${noteHtml}</td><td>${escapeHtml(value)}</td></tr>`;
}

const renderTable = (rows) => `<table>${rows.map(renderRow).join('')}</table>`;

/** Returns the customer's receipt as an HTML page. It omits the store's code, which is a sign-in credential. */
export function renderSaleHtml({ sale, organization, store, cashierName }, { t, format }) {
  const title = t('checkout.receipt.number', { number: sale.number });
  const headerLines = [
    [store.name, store.city].filter(Boolean).join(', '),
    title,
    `${format.formatDate(sale.localDate)} ${format.formatTime(sale.createdAt, store.timeZone)}`,
    cashierName && t('checkout.receipt.servedBy', { name: cashierName }),
  ].filter(Boolean);
  const lineRows = sale.lines
    .map((line) => describeSaleLine(line, { t, format }))
    .map(({ name, detail, discount, amount }) => ({
      label: name,
      notes: [detail, discount].filter(Boolean),
      value: amount,
    }));

  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
</head>
<body>
<header><h1>${escapeHtml(organization.name)}</h1>${headerLines.map((text) => `<p>${escapeHtml(text)}</p>`).join('')}</header>
${renderTable(lineRows)}
${renderTable(listTotalRows(sale, { t, format }))}
${renderTable(listPaymentRows(sale, { t, format }))}
<footer>${escapeHtml(t('checkout.receipt.thanks'))}</footer>
</body>
</html>`;
}
