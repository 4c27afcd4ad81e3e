import { approveSheet, fulfillSheet } from '../src/api/sheets/approvals';
import { scanIntoCart } from '../src/api/carts/cartAdditions';
import { updateReturnRow } from '../src/api/carts/carts';
import { createContext } from '../src/api/context';
import { createDraftSheet, submitSheet } from '../src/api/sheets/draftSheets';
import { importItems } from '../src/api/data/inventoryImport';
import { getItemCounts } from '../src/api/items/itemLists';
import { retireItem } from '../src/api/items/items';
import { checkInItems, checkOutItems } from '../src/api/carts/cartCommits';
import { lookUpCode } from '../src/api/items/scanning';
import { addCalendarDays, toCalendarDate } from '../src/domain/dueDates';
import { colors } from '../src/theme';

const DAY_MS = 86400000;

const LAPTOP_TAGS = Array.from(
  { length: 30 },
  (_, index) => `LAP-0${141 + index}`,
);

const DEMO_ITEMS = [
  ['Cordless drill 18V', 'TOOL-0031', 'Power tools', 'Store A', 'DX88213'],
  ['Impact driver', 'TOOL-0032', 'Power tools', 'Store A', 'DX90417'],
  ['GNSS receiver', 'GPS-0007', 'Survey', 'Store B', '5329K44021'],
  ['Range pole 2m', 'SUR-0012', 'Survey', 'Store B'],
  ['Tripod, carbon', 'SUR-0015', 'Survey', 'Store B'],
  ['Total station', 'SUR-0020', 'Survey', 'Store B', 'TS071184'],
  ['Tablet, rugged', 'TAB-0021', 'Computers', 'Store A, shelf 1'],
  ['Projector 4K', 'AV-0019', 'Audio and video', 'Store A, shelf 3'],
  ['Wireless microphone', 'AV-0024', 'Audio and video', 'Store A, shelf 3'],
  ['Video light', 'AV-0027', 'Audio and video', 'Store A, shelf 3'],
  ['Slide projector', 'AV-0002', 'Audio and video', 'Basement'],
  ['Thermal camera', 'CAM-0003', 'Cameras', 'Store A, cage', 'T540-2291'],
  ['Document camera', 'CAM-0008', 'Cameras', 'Store A, cage'],
  ['Soldering station', 'ELE-0005', 'Electronics', 'Workshop'],
  ...LAPTOP_TAGS.map(tag => [
    'Laptop 14in',
    tag,
    'Computers',
    'Store A, shelf 2',
  ]),
].map(([name, assetTag, category, homeLocation, serial]) => ({
  name,
  assetTag,
  category,
  homeLocation,
  serial,
  status: 'available',
}));

function drawSignature() {
  const canvas = document.createElement('canvas');
  const graphics = canvas.getContext('2d');
  graphics.strokeStyle = colors.primary;
  graphics.lineWidth = 3;
  graphics.stroke(
    new Path2D(
      'M30 120C60 10 80 10 65 90S100 50 115 85s30-25 45-5 60 10 110-20',
    ),
  );
  return canvas.toDataURL().split(',')[1];
}

async function writeRecords(context, setDayOffset) {
  const today = toCalendarDate(context.services.clock.getTime());

  async function fillCart(assetTags, borrower, dueDayOffset, otherDetails) {
    for (const code of assetTags) {
      await scanIntoCart(context, { cartType: 'check_out', code });
    }
    const dueDate = addCalendarDays(today, dueDayOffset);
    return { borrower, dueDate, ...otherDetails };
  }

  async function lendItems(...cart) {
    await checkOutItems(context, await fillCart(...cart));
  }

  async function returnItem(code, condition, note) {
    const { item } = await scanIntoCart(context, {
      cartType: 'check_in',
      code,
    });
    await updateReturnRow(context, { itemId: item.id, condition, note });
    await checkInItems(context, { locationText: 'Store A' });
  }

  async function createPendingSheet(...cart) {
    const sheetId = await createDraftSheet(context, await fillCart(...cart));
    await submitSheet(context, sheetId);
    return sheetId;
  }

  async function createApprovedSheet(...cart) {
    const sheetId = await createPendingSheet(...cart);
    await approveSheet(context, {
      sheetId,
      values: {
        approverName: 'Site supervisor',
        signaturePng: drawSignature(),
      },
    });
    return sheetId;
  }

  setDayOffset(-27);
  await importItems(context, { items: DEMO_ITEMS, duplicatePolicy: 'skip' });
  await retireItem(context, (await lookUpCode(context, 'AV-0002')).item.id);
  await lendItems(['TOOL-0031', 'CAM-0003'], 'Workshop', -20);
  setDayOffset(-20);
  await returnItem('TOOL-0031', 'ok');
  await returnItem('CAM-0003', 'damaged', 'Lens cap is cracked');
  setDayOffset(-10);
  await lendItems(['TOOL-0031'], 'Maintenance crew', -3, {
    locationText: 'North site',
  });
  setDayOffset(-2);
  const sheetId = await createApprovedSheet(
    ['AV-0019', 'CAM-0008', 'LAP-0170'],
    'Science dept',
    1,
    { locationText: 'Room 204', purpose: 'Open evening' },
  );
  await fulfillSheet(context, { sheetId });
  await createApprovedSheet(['SUR-0015', 'SUR-0020'], 'Survey unit', 5);
  setDayOffset(0);
  await createDraftSheet(context, await fillCart(['ELE-0005'], 'Workshop', 7));
  await createPendingSheet(['AV-0024', 'AV-0027'], 'Media club', 14);
  await createPendingSheet(
    ['GPS-0007', 'SUR-0012', 'TAB-0021'],
    'Field team B',
    7,
    { purpose: 'River survey' },
  );
}

/** Fills an empty inventory through the app's own operations, backdated. */
export async function createDemoData(services) {
  let dayOffset = 0;
  const context = await createContext({
    ...services,
    clock: {
      ...services.clock,
      getTime: () => services.clock.getTime() + dayOffset * DAY_MS,
    },
    permissions: { getStatus: async () => 'denied' },
    haptics: { playHaptic() {} },
  });
  try {
    if ((await getItemCounts(context)).all > 0) {
      throw new Error(
        'Demo data needs an empty inventory. Use "Delete all data" in Settings first.',
      );
    }
    await writeRecords(context, offset => {
      dayOffset = offset;
    });
  } finally {
    await context.database.close();
  }
}
