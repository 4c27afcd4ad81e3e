const { setTimeout } = require('node:timers/promises');
const { expect } = require('@playwright/test');

/** Operates the preview in `page` by roles and accessible names. */
function createAppDriver(page) {
  const getControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).last();

  const app = {
    getControl,

    pressControl: (name, role) => getControl(name, role).click(),

    async pressButtons(...names) {
      for (const name of names) {
        await app.pressControl(name);
      }
    },

    enterText: (name, text) => getControl(name, 'textbox').fill(text),

    expectText: text =>
      expect(
        page.getByText(text).filter({ visible: true }).first(),
      ).toBeVisible(),

    /** Calls a function of `window.lendtagDev`. */
    callDevApi: (...call) =>
      page.evaluate(
        ([name, ...values]) => window.lendtagDev[name](...values),
        call,
      ),

    async scanCodes(...codes) {
      for (const code of codes) {
        await page.waitForFunction(
          text => window.lendtagDev.emitScan(text),
          code,
        );
      }
    },

    /** Sends `code` and Enter as a wedge scanner does: no key waits for the page. */
    async sendBurst(code, intervalMs = 0) {
      const devTools = await page.context().newCDPSession(page);
      const keys = [
        ...Array.from(code, text => ({ key: text, text })),
        { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
      ];
      const dispatches = [];
      for (const key of keys) {
        for (const type of ['keyDown', 'keyUp']) {
          dispatches.push(
            devTools.send('Input.dispatchKeyEvent', { type, ...key }),
          );
        }
        if (intervalMs > 0) {
          await setTimeout(intervalMs);
        }
      }
      await Promise.all(dispatches);
      await devTools.detach();
    },

    typeByHand: text => page.keyboard.type(text, { delay: 250 }),

    /** On the Import screen, chooses a file: a path or a Playwright payload. */
    async chooseFile(file) {
      const fileChooser = page.waitForEvent('filechooser');
      await app.pressControl('Choose file');
      await (await fileChooser).setFiles(file);
    },

    chooseCsv: text =>
      app.chooseFile({
        name: 'equipment.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(text),
      }),

    /** Opens the preview and imports `text` through the screens. */
    async startWithInventory(text) {
      await page.goto('/');
      await app.pressControl('Import');
      await app.chooseCsv(text);
      await app.pressButtons('Confirm import', 'Done');
    },

    async fillCart(borrower, ...codes) {
      await app.pressControl('Check out');
      await app.enterText('Borrower', borrower);
      await app.scanCodes(...codes);
    },

    async drawSignature() {
      for (const cover of await page
        .getByRole('button', { name: 'Tap to sign', exact: true })
        .all()) {
        await cover.click();
      }
      const pad = page.locator('canvas').first();
      await pad.hover();
      const { x, y } = await pad.boundingBox();
      await page.mouse.move(x + 30, y + 80);
      await page.mouse.down();
      for (let step = 1; step <= 24; step += 1) {
        await page.mouse.move(
          x + 30 + step * 8,
          y + 80 - 35 * Math.sin(step / 1.5),
        );
      }
      await page.mouse.up();
    },
  };
  return app;
}

module.exports = { createAppDriver };
