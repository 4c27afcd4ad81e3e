import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { getUserMessage } from '../../domain/AppError';
import { describeScanResult } from '../../domain/cartLabels';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { hideToast, showErrorToast } from '../../shell/toasts';
import { selectPermissions, selectToday } from '../../store/deviceSlice';
import { selectScreenState } from '../../store/queries';
import { useCartQuery } from '../../store/subjects/carts';
import { CompactHeader } from '../AppHeader';
import { RecordLoader } from '../EmptyState';
import { Screen } from '../Screen';
import { WedgeScope } from '../WedgeScope';
import { CartContext } from './CartContext';
import { ModeSwitch } from './ModeSwitch';

/** `readTime` is when the read of `data` started, or 0 during a reread. */
function selectCartState(query) {
  const readTime = query.status === 'fulfilled' ? query.startedTimeStamp : 0;
  return { ...selectScreenState(query), readTime };
}

/** The value of CartContext, and the `{ tone, message }` of the latest edit. */
function useEditor(cartType, sheetId) {
  const operations = useOperations();
  const store = useStore();
  const [result, setResult] = useState(null);

  // The item may change on another screen, so a result ends with the visit.
  useFocusEffect(useCallback(() => () => setResult(null), []));

  const editor = useMemo(() => {
    async function editCart(operationName, argument) {
      try {
        const edit = await operations[operationName]({ cartType, ...argument });
        const today = selectToday(store.getState());
        setResult(
          edit?.outcome ? describeScanResult(edit, { cartType, today }) : null,
        );
        return edit;
      } catch (error) {
        setResult({ tone: 'danger', message: getUserMessage(error) });
        return null;
      }
    }
    return { cartType, sheetId, editCart };
  }, [operations, store, cartType, sheetId]);

  return { editor, result };
}

const CartHeader = memo(function CartHeader({ title, mode, onModeChange }) {
  const { saveInputMode } = useOperations();

  function changeMode(nextMode) {
    onModeChange(nextMode);
    saveInputMode(nextMode).catch(showErrorToast);
  }

  return (
    <CompactHeader title={title}>
      {mode && <ModeSwitch mode={mode} onChange={changeMode} />}
    </CompactHeader>
  );
});

/**
 * The frame of Check-out, Check-in and Draft edit. `Content` receives `session`:
 * the `cart`, the input `mode`, the latest `result` and the commit's `action`.
 */
export function CartScreen({ cartType, sheetId, title, Content }) {
  const { dismissDialog } = useDialogs();
  const query = useCartQuery(cartType, { selectFromResult: selectCartState });
  const action = useAction();
  const { editor, result } = useEditor(cartType, sheetId);
  const isCameraDenied = useSelector(selectPermissions).camera === 'denied';
  const [chosenMode, setChosenMode] = useState(null);
  const mode = isCameraDenied ? 'manual' : chosenMode ?? query.data?.inputMode;

  // A toast would cover this header's controls.
  useFocusEffect(hideToast);

  function handleBurst(code) {
    // An open question is about the cart as it was before this read.
    dismissDialog();
    editor.editCart('scanIntoCart', { code });
  }

  return (
    <WedgeScope onRead={handleBurst}>
      <Screen
        header={
          <CartHeader
            title={title}
            mode={!isCameraDenied && mode}
            onModeChange={setChosenMode}
          />
        }
      >
        <CartContext value={editor}>
          <RecordLoader query={query}>
            {cart => (
              <Content
                session={{
                  cart,
                  mode,
                  isCameraDenied,
                  result,
                  action,
                  readTime: query.readTime,
                }}
              />
            )}
          </RecordLoader>
        </CartContext>
      </Screen>
    </WedgeScope>
  );
}
