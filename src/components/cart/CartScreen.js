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
import { useCartForm } from './useCartForm';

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

// `useForm` renders its owner again at mount and on submit; those renders end here.
const CartContent = memo(function CartContent({ Content, ...session }) {
  return <Content session={session} />;
});

function CartForm({ schema, readTime, ...props }) {
  const form = useCartForm(props.cart, readTime, schema);
  const { purpose, locationText } = form.formState.errors;
  const hasDetailError = Boolean(purpose || locationText);
  return <CartContent form={form} hasDetailError={hasDetailError} {...props} />;
}

/**
 * The frame of Check-out, Check-in and Draft edit. `Content` receives `session`:
 * the `cart`, the `form` that `schema` validates, the input `mode` and the
 * commit's `action`. `hasDetailError` is set while a collapsible field is invalid.
 */
export function CartScreen({ cartType, sheetId, title, schema, Content }) {
  const query = useCartQuery(cartType, { selectFromResult: selectCartState });
  const action = useAction({ hasBusyState: false });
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
            <CartForm
              Content={Content}
              schema={schema}
              readTime={query.readTime}
              cart={cart}
              mode={mode}
              isCameraDenied={isCameraDenied}
              action={action}
            />
          )}
        </RecordLoader>
      </Screen>
    </CartProvider>
  );
}
