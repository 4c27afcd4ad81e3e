import { formatItemLabel } from '../domain/itemStatus';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { truncateText } from '../utils/text';
import { Notice } from './Notice';

const MAX_SHOWN_CODE_LENGTH = 60;

/** The Notice props for a code that matches no tag. */
export function describeUnknownCode(
  { code, suggestion },
  { onCreate, onAccept },
) {
  return {
    tone: 'danger',
    message: `Unknown code ${truncateText(code, MAX_SHOWN_CODE_LENGTH)}`,
    actions: [
      suggestion && {
        label: `Use ${formatItemLabel(suggestion)}`,
        onPress: () => onAccept(suggestion.id),
      },
      onCreate && { label: 'Create item', onPress: () => onCreate(code) },
    ],
  };
}

/** Shows and announces `describeResult(result)`, or `hint` before any read. */
export function ScanNotice({ result, describeResult, hint, isBusy }) {
  const notice = result
    ? describeResult(result)
    : { tone: 'neutral', icon: 'ScanBarcode', message: hint };
  useAnnouncement(result, notice.message);
  return <Notice role="status" isBusy={isBusy} {...notice} />;
}
