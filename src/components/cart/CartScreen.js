import { useFocusEffect } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { hideToast, showErrorToast } from '../../shell/toasts';
import { selectPermissions } from '../../store/deviceSlice';
import { selectScreenState } from '../../store/queries';
import { useCartQuery } from '../../store/subjects/carts';
import { CompactHeader } from '../AppHeader';
import { RecordLoader } from '../EmptyState';
import { Screen } from '../Screen';
import { CartProvider } from './CartContext';
import { ModeSwitch } from './ModeSwitch';

/** `readTime` is when the read of `data` started, or 0 during a reread. */
function selectCartState(query) {
  const readTime = query.status === 'fulfilled' ? query.startedTimeStamp : 0;
  return { ...selectScreenState(query), readTime };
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
 * the `cart`, the input `mode` and the commit's `action`.
 */
export function CartScreen({ cartType, sheetId, title, Content }) {
  const query = useCartQuery(cartType, { selectFromResult: selectCartState });
  const action = useAction();
  const isCameraDenied = useSelector(selectPermissions).camera === 'denied';
  const [chosenMode, setChosenMode] = useState(null);
  const mode = isCameraDenied ? 'manual' : chosenMode ?? query.data?.inputMode;

  // A toast would cover this header's controls.
  useFocusEffect(hideToast);

  return (
    <CartProvider cartType={cartType} sheetId={sheetId}>
      <Screen
        header={
          <CartHeader
            title={title}
            mode={!isCameraDenied && mode}
            onModeChange={setChosenMode}
          />
        }
      >
        <RecordLoader query={query}>
          {cart => (
            <Content
              session={{
                cart,
                mode,
                isCameraDenied,
                action,
                readTime: query.readTime,
              }}
            />
          )}
        </RecordLoader>
      </Screen>
    </CartProvider>
  );
}
