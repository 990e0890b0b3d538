import { sharing } from './sharing';

const downloadHtml = (html, fileName) => sharing.shareBytes({ fileName, mimeType: 'text/html', bytes: html });

/** The page is downloaded as HTML. */
export const printing = {
  printHtml: ({ html }) => downloadHtml(html, 'print.html'),
  sharePdf: ({ html, fileName }) => downloadHtml(html, `${fileName}.html`),
};
