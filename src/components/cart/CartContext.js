import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useStore } from 'react-redux';
import { getUserMessage } from '../../domain/AppError';
import { describeScanResult } from '../../domain/cartLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { selectToday } from '../../store/deviceSlice';
import { WedgeScope } from '../WedgeScope';

const EditorContext = createContext(null);
const ResultContext = createContext(null);

/** Lets `children`, and a wedge scanner among their fields, edit a cart. */
export function CartProvider({ cartType, sheetId, children }) {
  const { dismissDialog } = useDialogs();
  const operations = useOperations();
  const store = useStore();
  const [result, setResult] = useState(null);

  // The item may change on another screen, so a result ends with the visit.
  useFocusEffect(useCallback(() => () => setResult(null), []));

  const editor = useMemo(() => {
    let pendingEditCount = 0;
    async function editCart(operationName, argument) {
      pendingEditCount += 1;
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
      } finally {
        pendingEditCount -= 1;
      }
    }
    const hasPendingEdit = () => pendingEditCount > 0;
    return { cartType, sheetId, editCart, hasPendingEdit };
  }, [operations, store, cartType, sheetId]);

  function handleBurst(code) {
    // An open question is about the cart as it was before this read.
    dismissDialog();
    editor.editCart('scanIntoCart', { code });
  }

  return (
    <WedgeScope onRead={handleBurst}>
      <EditorContext value={editor}>
        <ResultContext value={result}>{children}</ResultContext>
      </EditorContext>
    </WedgeScope>
  );
}

/**
 * The enclosing CartProvider's `cartType` and `sheetId`; `editCart(operationName,
 * argument)`, which runs an operation on that cart and shows its result; and
 * `hasPendingEdit()`, which is true while one runs.
 */
export function useCartEditor() {
  return useContext(EditorContext);
}

/** The `{ tone, message }` of the latest edit, or null. */
export function useEditResult() {
  return useContext(ResultContext);
}
