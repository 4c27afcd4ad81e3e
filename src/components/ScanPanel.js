import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOperations, useServices } from '../hooks/useRuntime';
import { selectPermissions } from '../store/deviceSlice';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';
import { Touchable } from './Touchable';

const ZOOM_FACTOR = 2;

/** Shows `icon`, or `label` if there is none. */
const CameraToggle = memo(function CameraToggle({
  label,
  icon,
  isOn,
  onChange,
}) {
  const color = isOn ? 'primary' : 'onPrimary';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.toggle}
    >
      <View style={[styles.toggleFace, isOn && styles.toggleFaceOn]}>
        {icon ? (
          <Icon name={icon} color={color} />
        ) : (
          <AppText variant="detailStrong" color={color}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

/**
 * The camera of every screen that scans. It asks for its own permission. While
 * `isPaused`, the camera keeps running and `onRead` is not called.
 */
export const ScanPanel = memo(function ScanPanel({
  onRead,
  isLarge,
  isPaused,
  style,
}) {
  const { logger, Scanner } = useServices();
  const { ensurePermission } = useOperations();
  const { camera: cameraStatus } = useSelector(selectPermissions);
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(
    error => {
      logger.logError('scanWithCamera', error);
      setHasFailed(true);
    },
    [logger],
  );

  useEffect(() => {
    if (isFocused && cameraStatus === 'undetermined') {
      ensurePermission('camera');
    }
  }, [isFocused, cameraStatus, ensurePermission]);

  function retryCamera() {
    setHasFailed(false);
    ensurePermission('camera');
  }

  if (cameraStatus === 'denied') {
    return <PermissionNotice name="camera" />;
  }
  if (hasFailed || cameraStatus === 'unknown') {
    return (
      <Notice
        tone="warning"
        icon="CameraOff"
        message="The camera couldn't start. Try again, or type the tag."
        actions={[{ label: 'Retry', onPress: retryCamera }]}
      />
    );
  }
  return (
    <View style={[styles.viewfinder, isLarge && styles.large, style]}>
      {isFocused && cameraStatus === 'granted' && (
        <Scanner
          isPaused={isPaused}
          isTorchOn={isTorchOn}
          zoomFactor={isZoomed ? ZOOM_FACTOR : 1}
          onRead={onRead}
          onError={handleError}
        />
      )}
      <View style={styles.outline}>
        <View style={styles.centerMark} />
      </View>
      <CameraToggle
        label="Torch"
        icon="Zap"
        isOn={isTorchOn}
        onChange={setIsTorchOn}
      />
      <CameraToggle
        label={`${ZOOM_FACTOR}×`}
        isOn={isZoomed}
        onChange={setIsZoomed}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  viewfinder: {
    height: sizes.viewfinder,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
  large: { height: sizes.largeViewfinder },
  // The Scanner reads its whole area, so a smaller outline would misstate it.
  outline: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    borderColor: colors.onPrimary,
    borderWidth: 2 * sizes.border,
    borderRadius: radii.small,
    pointerEvents: 'none',
  },
  centerMark: {
    width: spacing.sm,
    height: spacing.sm,
    borderColor: colors.viewfinder,
    borderWidth: sizes.border,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
  toggle: { alignItems: 'center', margin: spacing.xs },
  toggleFace: {
    minWidth: sizes.featureIcon,
    minHeight: sizes.featureIcon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.viewfinder,
    borderColor: colors.viewfinder,
    borderWidth: sizes.border,
  },
  toggleFaceOn: { backgroundColor: colors.onPrimary },
});
