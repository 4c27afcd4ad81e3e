import { moveFile } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { colors } from '../theme';
import { createId } from '../utils/ids';
import { prepareExportPath } from './files';
import { applyTimeout } from './timeout';

// Longer than Android's own 30 s timeout, which resets its converter.
const CONVERSION_TIMEOUT_MS = 35000;

// iOS takes its page margins, in points, from here and not from @page.
const IOS_PAGE_OPTIONS = {
  padding: 28,
  bgColor: colors.card,
  shouldPrintBackgrounds: true,
};

// A concurrent conversion rejects on Android and abandons the first on iOS.
const conversionMutex = new Mutex();

async function convertHtml({ html, fileName }) {
  const { filePath } = await applyTimeout(
    generatePDF({
      html,
      // iOS ignores a failed write. With a unique name, the move reports it.
      fileName: createId(),
      ...IOS_PAGE_OPTIONS,
    }),
    CONVERSION_TIMEOUT_MS,
    'generatePDF',
  );
  const path = await prepareExportPath(fileName);
  await moveFile(filePath, path);
  return path;
}

export const pdf = {
  createPdf: options =>
    conversionMutex.runExclusive(() => convertHtml(options)),
};
