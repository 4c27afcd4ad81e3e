import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isCartWaiting } from '../../domain/carts';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme';
import { ActionBar } from '../ActionBar';
import { ButtonRow } from '../buttons';
import { cardStyles } from '../Card';
import { Fill, layoutStyles } from '../layout';
import { PermissionNotice } from '../PermissionNotice';
import { ScanPanel } from '../ScanPanel';
import { ScanResult } from '../ScanResult';
import { useCartEditor } from './CartContext';
import { CartList } from './CartList';
import { ManualPicker } from './ManualPicker';

/** The camera and its result. The keyboard takes the camera's room. */
function CameraCard({ result, isPaused }) {
  const { editCart } = useCartEditor();
  const isKeyboardVisible = useIsKeyboardVisible();
  const handleRead = useCallback(
    code => editCart('scanIntoCart', { code }),
    [editCart],
  );
  return (
    <View style={layoutStyles.content}>
      <View style={[cardStyles.surface, styles.camera]}>
        <ScanPanel
          onRead={handleRead}
          isPaused={isPaused || isKeyboardVisible}
          style={isKeyboardVisible && styles.collapsed}
        />
        <ScanResult
          result={result}
          hint={
            isKeyboardVisible
              ? 'Close the keyboard to scan.'
              : 'Point the camera at each label in turn.'
          }
        />
      </View>
    </View>
  );
}

function CameraNotice() {
  return !useIsKeyboardVisible() && <PermissionNotice name="camera" />;
}

/**
 * Lays out a cart screen: `details`, the camera or the search, the one list, and
 * the buttons in `children`. `listProps` go to the CartList.
 */
export function CartBody({ session, details, children, ...listProps }) {
  const { cart, mode, isCameraDenied, result, action } = session;
  const { editCart } = useCartEditor();
  // Manual opens on rows that were in the cart before this visit.
  const [hasUnseenRows] = useState(mode === 'manual' && isCartWaiting(cart));
  const cartList = <CartList cart={cart} {...listProps} />;
  return (
    <>
      <Fill style={styles.body}>
        {/* Scrolls only when the keyboard or large text leaves too little room. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.details}
          contentContainerStyle={[layoutStyles.content, styles.controls]}
        >
          {details}
          {isCameraDenied && <CameraNotice />}
        </ScrollView>
        {mode === 'scan' ? (
          <>
            <CameraCard result={result} isPaused={action.isRunning} />
            {cartList}
          </>
        ) : (
          <ManualPicker
            cart={cart}
            result={result}
            cartList={cartList}
            isCartInitiallyShown={hasUnseenRows}
          />
        )}
      </Fill>
      <ActionBar
        action={action}
        onRemoveItems={itemIds => editCart('removeCartItems', { itemIds })}
      >
        <ButtonRow isPrimaryWide>{children}</ButtonRow>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  body: { overflow: 'hidden' },
  details: { flexGrow: 0, marginVertical: spacing.sm },
  controls: { gap: spacing.sm },
  camera: { marginBottom: spacing.sm, overflow: 'hidden' },
  collapsed: { height: 0 },
});
