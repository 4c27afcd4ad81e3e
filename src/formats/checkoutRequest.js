import { formatList } from '../utils/text';

const INDENT_WIDTH = 2;

function toCheckoutRequest(sheet) {
  return {
    type: 'checkout_request',
    sheet: sheet.number,
    borrower: sheet.borrower,
    due: sheet.dueDate,
    items: sheet.items.map(({ assetTag, name }) => ({ assetTag, name })),
  };
}

function createFile(baseName, content) {
  return {
    fileName: `${baseName}.json`,
    text: JSON.stringify(content, null, INDENT_WIDTH),
  };
}

/** The `{ fileName, text }` of one sheet's request. */
export function formatRequestFile(sheet) {
  return createFile(sheet.number, toCheckoutRequest(sheet));
}

/**
 * Returns `{ fileName, text }` files. `layout` is `array` for one file that
 * holds every request, or `separate` for one file per request.
 */
export function formatRequestFiles(sheets, layout) {
  return layout === 'array'
    ? [createFile('pending-requests', sheets.map(toCheckoutRequest))]
    : sheets.map(formatRequestFile);
}

export function formatRequestSubject(sheets) {
  const noun = sheets.length === 1 ? 'request' : 'requests';
  return `Check-out ${noun} ${formatList(sheets.map(sheet => sheet.number))}`;
}
