export const ROUTES = {
  tabs: 'Tabs',
  inventory: 'Inventory',
  requests: 'Requests',
  itemEdit: 'ItemEdit',
  lookup: 'Lookup',
  checkout: 'Checkout',
  checkin: 'Checkin',
  sheetDetail: 'SheetDetail',
  draftEdit: 'DraftEdit',
  import: 'Import',
  export: 'Export',
  settings: 'Settings',
};
