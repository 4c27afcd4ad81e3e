import { installNativeStubs } from './nativeStubs';

test('the PDF adapter omits the option that calls WebKit off the main thread', async () => {
  const { modules } = installNativeStubs('ios');
  const convertSpy = jest.spyOn(modules.HtmlToPdf, 'convert');
  const { pdf } = require('../../src/device/pdf');

  await pdf.createPdf({ html: '<p>SH-0001</p>', fileName: 'SH-0001.pdf' });

  const [[options]] = convertSpy.mock.calls;
  expect(options).not.toHaveProperty('shouldPrintBackgrounds');
});
