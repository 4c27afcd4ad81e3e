import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { colors } from '../theme';
import { createId } from '../utils/ids';
import { prepareExportPath } from './files';

// iOS takes its page margins, in points, from here and not from @page.
// `shouldPrintBackgrounds` is omitted: it calls WebKit off the main thread.
const IOS_PAGE_OPTIONS = { padding: 28, bgColor: colors.card };

export const pdf = {
  /** A concurrent call rejects on Android and abandons the first on iOS. */
  async createPdf({ html, fileName }) {
    const { filePath } = await generatePDF({
      html,
      // iOS ignores a failed write. With a unique name, the move reports it.
      fileName: createId(),
      ...IOS_PAGE_OPTIONS,
    });
    const path = await prepareExportPath(fileName);
    await moveFile(filePath, path);
    return path;
  },
};
