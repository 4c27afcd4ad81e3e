import { installNativeStubs, PLATFORMS } from './nativeStubs';
import { GPS_POSITION } from './stubs/geolocation';

const ASSET_TAGS = ['LAP-0142'];

describe.each(PLATFORMS)(
  "operations on index.js's services on %s",
  platform => {
    let nativeStubs, services, context, operations;

    beforeEach(async () => {
      jest.useFakeTimers({
        now: new Date('2027-01-07T10:00:00'),
        advanceTimers: true,
        doNotFake: ['setImmediate'],
      });
      nativeStubs = installNativeStubs(platform);
      ({ services } = nativeStubs.loadApp()().props);
      operations = require('../support/operations');
      context = await require('../../src/api/context').createContext(services);
      await operations.seedItems(context, ASSET_TAGS);
    });

    async function getReconciledReminders() {
      const { reconcileReminders } = require('../../src/api/loans/reminders');
      expect(await reconcileReminders(context)).toBe(true);
      return services.notifications.getScheduledNotifications();
    }

    test('checks an item out and in, with its location and reminder', async () => {
      await services.permissions.requestPermission('location');
      await services.permissions.requestPermission('notifications');

      await operations.checkOutTags(context, ASSET_TAGS);
      expect((await getReconciledReminders())[0]).toMatchObject({
        fireAt: new Date('2027-01-14T09:00:00').getTime(),
      });

      await operations.checkInTags(context, ASSET_TAGS);
      expect(await getReconciledReminders()).toEqual([]);
      expect(
        nativeStubs.modules.SQLite.query(
          'SELECT type, lat, lng FROM item_transactions',
        ),
      ).toEqual([
        { type: 'check_out', ...GPS_POSITION },
        { type: 'check_in', ...GPS_POSITION },
      ]);
    });

    test('shares a signed sheet, and deletes its file with all data', async () => {
      const sheetId = await operations.seedSheet(
        context,
        'approved',
        ASSET_TAGS,
      );
      await require('../../src/api/sheets/sheetExports').shareSheetPdf(
        context,
        sheetId,
      );
      expect(nativeStubs.modules.RNShare.sharedFiles).toEqual([
        {
          fileName: 'SH-0001.pdf',
          mimeType: 'application/pdf',
          text: expect.stringContaining(operations.SIGN_OFF.signaturePng),
        },
      ]);

      await require('../../src/api/data/dataDeletion').deleteAllData(context);
      expect(nativeStubs.listFiles()).toEqual([
        expect.stringMatching(/lendtag\.db$/),
      ]);
    });
  },
);
