import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, opacities, radii, sizes, spacing, typography } from '../theme';

function ToolbarButton({ label, textStyle, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={textStyle}>{label}</Text>
    </Pressable>
  );
}

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}) {
  const insets = useSafeAreaInsets();
  // The picker shows `minimumDate` for an earlier value, without an event.
  const [selectedDate, setSelectedDate] = useState(
    value < minimumDate ? minimumDate : value,
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={() => onCancel()}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <ToolbarButton
              label="Cancel"
              textStyle={styles.cancelText}
              onPress={() => onCancel()}
            />
            <Text accessibilityRole="header" style={styles.title}>
              {title}
            </Text>
            <ToolbarButton
              label="Done"
              textStyle={styles.doneText}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
          <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            minimumDate={minimumDate}
            accentColor={colors.primary}
            style={styles.picker}
            onValueChange={(event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.content,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.tint,
  },
  title: {
    ...typography.title,
    flex: 1,
    textAlign: 'center',
    color: colors.text,
  },
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  pressed: { opacity: opacities.pressed },
  cancelText: { ...typography.body, color: colors.primary },
  doneText: { ...typography.strong, color: colors.primary },
  picker: { alignSelf: 'center' },
});
