import { memo, useCallback, useEffect, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { isCartWaiting } from '../../domain/carts';
import { useIsDialogOpen } from '../../hooks/useDialogs';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { sizes, spacing } from '../../theme';
import { ActionBar } from '../ActionBar';
import { ButtonRow } from '../buttons';
import { cardStyles } from '../Card';
import { Fill, layoutStyles } from '../layout';
import { PermissionNotice } from '../PermissionNotice';
import { ScanPanel } from '../ScanPanel';
import { ScanResult } from '../ScanResult';
import { useCartEditor, useEditResult } from './CartContext';
import { CartList } from './CartList';
import { ManualPicker } from './ManualPicker';

function useIsCompactLandscape() {
  const { width, height } = useWindowDimensions();
  return height < sizes.compactWindow && width > sizes.compactWindow;
}

/** The camera and its result. The keyboard takes the camera's room. */
const CameraCard = memo(function CameraCard({ isCommitting }) {
  const result = useEditResult();
  const { editCart } = useCartEditor();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isDialogOpen = useIsDialogOpen();
  const { height } = useWindowDimensions();
  const handleRead = useCallback(
    code => !isCommitting() && editCart('scanIntoCart', { code }),
    [editCart, isCommitting],
  );
  return (
    <View style={layoutStyles.content}>
      <View style={[cardStyles.surface, styles.camera]}>
        <ScanPanel
          onRead={handleRead}
          isLarge={height >= sizes.tallWindow}
          isPaused={isDialogOpen || isKeyboardVisible}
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
});

/** Scrolls only when the keyboard or large text leaves too little room. */
function DetailsPanel({ details, isCameraDenied }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={[
        styles.details,
        !details && !isCameraDenied && styles.emptyDetails,
        details && isKeyboardVisible && styles.filledDetails,
        hasFocus && isKeyboardVisible && styles.editedDetails,
      ]}
      contentContainerStyle={[layoutStyles.content, styles.controls]}
    >
      {details}
      {isCameraDenied && !isKeyboardVisible && (
        <PermissionNotice name="camera" />
      )}
    </ScrollView>
  );
}

/**
 * Lays out a cart screen: `details`, the camera or the search, the one list, and
 * the buttons in `children`. `listProps` go to the CartList.
 */
export function CartBody({ session, details, children, ...listProps }) {
  const { cart, mode, isCameraDenied, action } = session;
  const { clearError } = action;
  const { editCart } = useCartEditor();
  useEffect(clearError, [clearError, cart.rows.length]);
  // Manual opens on rows that were in the cart before this visit.
  const [hasUnseenRows] = useState(mode === 'manual' && isCartWaiting(cart));
  const cartList = <CartList cart={cart} {...listProps} />;
  const panels = [
    <DetailsPanel
      key="details"
      details={details}
      isCameraDenied={isCameraDenied}
    />,
    mode === 'scan' && (
      <CameraCard key="camera" isCommitting={action.isRunning} />
    ),
  ].filter(Boolean);
  // A phone in landscape has no room for the list below all of the panels.
  const sidePanel =
    useIsCompactLandscape() &&
    (mode === 'scan' || cart.cartType !== 'check_in') &&
    panels.pop();
  return (
    <>
      <Fill style={styles.body}>
        {sidePanel && (
          <Fill style={mode === 'scan' && styles.paddedColumn}>
            {sidePanel}
          </Fill>
        )}
        <Fill style={panels.length === 0 && styles.paddedColumn}>
          {panels}
          {mode === 'scan' ? (
            cartList
          ) : (
            <ManualPicker
              cart={cart}
              cartList={cartList}
              isCartInitiallyShown={hasUnseenRows}
            />
          )}
        </Fill>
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
  body: { flexDirection: 'row', overflow: 'hidden' },
  paddedColumn: { paddingTop: spacing.sm },
  details: { flexGrow: 0, marginVertical: spacing.sm },
  emptyDetails: { marginBottom: 0 },
  controls: { gap: spacing.sm },
  // One field stays in view over the keyboard of a small phone.
  filledDetails: { minHeight: sizes.touchTarget + spacing.sm },
  editedDetails: { flexShrink: 0, maxHeight: '75%' },
  camera: { marginBottom: spacing.sm, overflow: 'hidden' },
  collapsed: { height: 0 },
});
