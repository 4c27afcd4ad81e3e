import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  MAX_CART_ITEM_COUNT,
  MAX_REJECTED_SCAN_COUNT,
} from '../../config/limits';
import { ROUTES } from '../../config/routes';
import { describeStatus, getRejectedScanName } from '../../domain/cartLabels';
import { getPrerequisite, listSheetRemovals } from '../../domain/carts';
import { describeDueDate } from '../../domain/dateLabels';
import { formatItemLabel } from '../../domain/itemStatus';
import {
  describeSheetRemoval,
  isLastSheetItem,
} from '../../domain/sheetLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { showErrorToast } from '../../shell/toasts';
import { selectToday } from '../../store/deviceSlice';
import { spacing } from '../../theme';
import { getIds } from '../../utils/arrays';
import { capitalizeText } from '../../utils/text';
import { TextButton } from '../buttons';
import { SegmentHeading } from '../CardSegment';
import { Row } from '../layout';
import { ListRow } from '../ListRow';
import { useCartEditor } from './CartContext';
import { MessageRow } from './SegmentList';

function RejectedHeading({ scans }) {
  const { editCart } = useCartEditor();
  return (
    <SegmentHeading title={`Not added · ${scans.length}`} tone="warning">
      <TextButton
        label="Dismiss all"
        onPress={() =>
          editCart('dismissRejectedScans', { scanIds: getIds(scans) })
        }
      />
    </SegmentHeading>
  );
}

function HandoverButton({ scans }) {
  const { editCart } = useCartEditor();
  return (
    <Row style={styles.handovers}>
      <TextButton
        label={`Check in and add all · ${scans.length}`}
        onPress={() =>
          editCart('acceptRejectedScans', { scanIds: getIds(scans) })
        }
      />
    </Row>
  );
}

/** What can be done about `scan`, as press handlers by label; some are falsy. */
function useScanActions({ id: scanId, code, item, suggestion }, isCartFull) {
  const navigation = useNavigation();
  const { getCart } = useOperations();
  const { confirmAction } = useDialogs();
  const { cartType, editCart } = useCartEditor();
  const isReturn = cartType === 'check_in';
  const acceptScan = () =>
    editCart('acceptRejectedScans', { scanIds: [scanId] });

  async function takeOffSheet() {
    const removedItems = listSheetRemovals(await getCart(cartType));
    const isConfirmed =
      !isLastSheetItem(item, removedItems) ||
      (await confirmAction({
        title: `Take it off ${item.sheetNumber}?`,
        message: describeSheetRemoval(item, removedItems),
        confirmLabel: 'Take off and add',
      }));
    if (isConfirmed) {
      await acceptScan();
    }
  }

  if (!item) {
    return {
      [suggestion && `Use ${formatItemLabel(suggestion)}`]:
        suggestion && acceptScan,
      'Create item':
        !isReturn &&
        (() =>
          navigation.push(ROUTES.itemEdit, {
            assetTag: code,
            cartTarget: { cartType, scanId },
          })),
    };
  }
  const prerequisite = !isCartFull && getPrerequisite(cartType, item);
  return {
    Add: prerequisite === 'none' && acceptScan,
    'Check in and add': prerequisite === 'handover' && acceptScan,
    'Open sheet':
      item.status === 'pending' &&
      !isReturn &&
      (() => navigation.push(ROUTES.sheetDetail, { sheetId: item.sheetId })),
    'Take off the sheet and add':
      prerequisite === 'sheetRemoval' &&
      (() => takeOffSheet().catch(showErrorToast)),
    'Open item':
      item.status === 'retired' &&
      (() => navigation.push(ROUTES.itemEdit, { itemId: item.id })),
  };
}

function listReasons(item, { cartType, isCartFull, today }) {
  if (!item) {
    return ['Unknown code'];
  }
  const prerequisite = getPrerequisite(cartType, item);
  const limitReason = isCartFull && prerequisite && 'The list is full';
  return prerequisite === 'none'
    ? [item.assetTag, limitReason || 'Not in the list yet']
    : [
        item.assetTag,
        capitalizeText(describeStatus(item)),
        item.dueDate && describeDueDate(item.dueDate, today),
        limitReason,
      ];
}

function RejectedScanRow({ scan, isCartFull }) {
  const { cartType, editCart } = useCartEditor();
  const today = useSelector(selectToday);
  const actions = useScanActions(scan, isCartFull);
  const name = getRejectedScanName(scan);
  return (
    <ListRow
      title={name}
      details={listReasons(scan.item, { cartType, isCartFull, today })}
      removeLabel={`Dismiss ${name}`}
      onRemove={() => editCart('dismissRejectedScans', { scanIds: [scan.id] })}
    >
      <Row canWrap style={styles.actions}>
        {Object.entries(actions).map(
          ([label, onPress]) =>
            onPress && (
              <TextButton key={label} label={label} onPress={onPress} />
            ),
        )}
      </Row>
    </ListRow>
  );
}

/** The segments of "Not added", for a SegmentList. */
export function listRejectedSegments({ cartType, rows, rejectedScans }) {
  const isCartFull = rows.length >= MAX_CART_ITEM_COUNT;
  const handovers = rejectedScans.filter(
    ({ item }) => item && getPrerequisite(cartType, item) === 'handover',
  );
  return [
    rejectedScans.length > 0 && {
      key: 'rejected',
      Component: RejectedHeading,
      scans: rejectedScans,
    },
    rejectedScans.length >= MAX_REJECTED_SCAN_COUNT && {
      key: 'limit',
      Component: MessageRow,
      message: `Only the newest ${MAX_REJECTED_SCAN_COUNT} are kept. Deal with these, then scan any earlier ones again.`,
    },
    !isCartFull &&
      handovers.length > 1 && {
        key: 'handovers',
        Component: HandoverButton,
        scans: handovers,
      },
    ...rejectedScans.map(scan => ({
      key: scan.id,
      Component: RejectedScanRow,
      scan,
      isCartFull,
    })),
  ]
    .filter(Boolean)
    .map(segment => ({ ...segment, tone: 'warning' }));
}

const styles = StyleSheet.create({
  handovers: { marginVertical: -spacing.xs - spacing.xxs },
  actions: { flexShrink: 1, columnGap: spacing.lg },
});
