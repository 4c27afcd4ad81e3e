import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOperations, useServices } from '../hooks/useRuntime';
import { selectPermissions } from '../store/deviceSlice';
import { colors, radii, sizes } from '../theme';
import { IconButton } from './buttons';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';

/** The camera of every screen that scans. It asks for its own permission. */
export const ScanPanel = memo(function ScanPanel({ onRead, isLarge }) {
  const { Scanner } = useServices();
  const { ensurePermission } = useOperations();
  const { camera: cameraStatus } = useSelector(selectPermissions);
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  useEffect(() => {
    if (isFocused && cameraStatus === 'undetermined') {
      ensurePermission('camera');
    }
  }, [isFocused, cameraStatus, ensurePermission]);

  if (cameraStatus === 'denied') {
    return <PermissionNotice name="camera" />;
  }
  if (hasFailed) {
    return (
      <Notice
        tone="warning"
        icon="CameraOff"
        message="The camera couldn't start. Try again, or type the tag."
        actions={[{ label: 'Retry', onPress: () => setHasFailed(false) }]}
      />
    );
  }
  return (
    <View style={[styles.viewfinder, isLarge && styles.large]}>
      {isFocused && cameraStatus === 'granted' && (
        <Scanner isTorchOn={isTorchOn} onRead={onRead} onError={handleError} />
      )}
      <View style={styles.frame} />
      <IconButton
        label="Torch"
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'ZapOff' : 'Zap'}
        color="onPrimary"
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  viewfinder: {
    height: sizes.viewfinder,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
  large: { height: sizes.largeViewfinder },
  frame: {
    position: 'absolute',
    top: '18%',
    bottom: '18%',
    left: '20%',
    right: '20%',
    borderColor: colors.onPrimary,
    borderWidth: 2 * sizes.border,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderBottomLeftRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});
