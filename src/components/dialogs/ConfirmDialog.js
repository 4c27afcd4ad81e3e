import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button, ButtonRow } from '../buttons';
import { DialogFrame } from './DialogFrame';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmFirst,
  onClose,
}) {
  const buttons = [
    <Button
      key="cancel"
      label={cancelLabel}
      variant="secondary"
      onPress={() => onClose(false)}
    />,
    <Button
      key="confirm"
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      onPress={() => onClose(true)}
    />,
  ];
  return (
    <DialogFrame title={title} onDismiss={() => onClose(null)}>
      <View style={styles.body}>
        <AppText>{message}</AppText>
        <ButtonRow>{isConfirmFirst ? buttons.reverse() : buttons}</ButtonRow>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: spacing.lg },
});
