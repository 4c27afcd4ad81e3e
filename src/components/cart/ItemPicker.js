import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOperations } from '../../hooks/useRuntime';
import { selectPermissions } from '../../store/deviceSlice';
import { colors, sizes, spacing } from '../../theme';
import { showErrorToast, showToast } from '../../shell/toasts';
import { AppText } from '../AppText';
import { Stack } from '../layout';
import { PermissionNotice } from '../PermissionNotice';
import { ScanPanel } from '../ScanPanel';
import { UnderlineTab } from '../UnderlineTab';
import { CartScanNotice } from './CartScanNotice';
import { Checklist } from './Checklist';

const MODE_LABELS = { scan: 'Scan', manual: 'Manual' };

function ModeTabs({ mode, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(MODE_LABELS).map(([tabMode, label]) => (
        <UnderlineTab
          key={tabMode}
          isSelected={tabMode === mode}
          onPress={() => onChange(tabMode)}
          style={styles.tab}
        >
          <AppText
            variant={tabMode === mode ? 'strong' : 'body'}
            color={tabMode === mode ? 'primary' : 'secondary'}
          >
            {label}
          </AppText>
        </UnderlineTab>
      ))}
    </View>
  );
}

/** Adds items to a cart with the camera or, in Manual mode, from a checklist. */
export const ItemPicker = memo(function ItemPicker({
  cartType,
  isSaving,
  onLayout,
  onResult,
  onSearchKeyboardShow,
}) {
  const { playHaptic, scanIntoCart } = useOperations();
  const isCameraDenied = useSelector(selectPermissions).camera === 'denied';
  const [mode, setMode] = useState('scan');
  const isScanMode = mode === 'scan' && !isCameraDenied;

  const handleRead = useCallback(
    code => {
      if (isSaving) {
        playHaptic('warning');
        showToast('Still saving. Scan that label again afterwards.', 'warning');
      } else {
        scanIntoCart({ cartType, code }).catch(showErrorToast);
      }
    },
    [isSaving, playHaptic, scanIntoCart, cartType],
  );

  return (
    <Stack onLayout={onLayout}>
      {isCameraDenied ? (
        <PermissionNotice name="camera" />
      ) : (
        <ModeTabs mode={mode} onChange={setMode} />
      )}
      {isScanMode ? (
        <ScanPanel onRead={handleRead} />
      ) : (
        <Checklist
          cartType={cartType}
          onRead={handleRead}
          onKeyboardShow={onSearchKeyboardShow}
        />
      )}
      <CartScanNotice
        cartType={cartType}
        onResult={onResult}
        hint={
          isScanMode
            ? 'Point the camera at each label in turn.'
            : 'Tick items, or type a tag and press Enter.'
        }
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginTop: -spacing.xs,
    borderColor: colors.fieldBorder,
    borderBottomWidth: sizes.border,
  },
  tab: { flexBasis: 0 },
});
