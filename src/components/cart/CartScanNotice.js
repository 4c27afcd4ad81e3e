import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../../config/routes';
import { formatItemLabel } from '../../domain/itemStatus';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { selectToday } from '../../store/deviceSlice';
import {
  clearScanResult,
  selectScanResult,
} from '../../store/scanResultsSlice';
import { ActionError } from '../ActionBar';
import { ScanNotice } from '../ScanNotice';
import { describeCartResult } from './describeCartResult';

/** The result of the latest scan into a cart, with what can be done about it. */
export function CartScanNotice({ cartType, hint, onResult }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const operations = useOperations();
  const { confirmAction } = useDialogs();
  const action = useAction();
  const { clearError } = action;
  const today = useSelector(selectToday);
  const result = useSelector(state => selectScanResult(state, cartType));

  // The item may change on another screen, so a result ends with the visit.
  useFocusEffect(
    useCallback(
      () => () => dispatch(clearScanResult(cartType)),
      [dispatch, cartType],
    ),
  );

  useEffect(() => {
    clearError();
    if (result) {
      onResult();
    }
  }, [result, clearError, onResult]);

  async function takeOffSheet(item) {
    const isConfirmed = await confirmAction({
      title: `Take it off ${item.sheetNumber}?`,
      message: `${formatItemLabel(item)} will no longer be reserved for ${
        item.sheetBorrower
      }. A request that was exported will need exporting again.`,
      confirmLabel: 'Take off and add',
    });
    if (isConfirmed) {
      const { id: itemId, sheetId } = item;
      await operations.takeOffSheetAndAdd({ cartType, itemId, sheetId });
    }
  }

  const handlers = {
    onCreate: assetTag =>
      navigation.push(ROUTES.itemEdit, { assetTag, cartType }),
    onAccept: itemId =>
      action.runTask(() => operations.addItemToCart({ cartType, itemId })),
    onCheckIn: itemId =>
      action.runTask(() => operations.checkInAndAdd({ cartType, itemId })),
    onOpenSheet: sheetId => navigation.push(ROUTES.sheetDetail, { sheetId }),
    onTakeOffSheet: item => action.runTask(() => takeOffSheet(item)),
  };

  return (
    <>
      <ScanNotice
        result={result}
        hint={hint}
        isBusy={action.isRunning}
        describeResult={() =>
          describeCartResult(result, { cartType, today, handlers })
        }
      />
      <ActionError action={action} />
    </>
  );
}
