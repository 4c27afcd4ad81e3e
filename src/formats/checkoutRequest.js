function toCheckoutRequest(sheet) {
  return {
    type: 'checkout_request',
    sheet: sheet.number,
    borrower: sheet.borrower,
    due: sheet.dueDate,
    items: sheet.items.map(({ assetTag, name }) => ({ assetTag, name })),
  };
}

/**
 * Returns `{ fileName, text }` files. `layout` is `array` for one file that
 * holds every request, or `separate` for one object a file.
 */
export function formatRequestFiles(sheets, layout) {
  const requests = sheets.map(toCheckoutRequest);
  return layout === 'array'
    ? [{ fileName: 'pending-requests.json', text: JSON.stringify(requests) }]
    : requests.map(request => ({
        fileName: `${request.sheet}.json`,
        text: JSON.stringify(request),
      }));
}
