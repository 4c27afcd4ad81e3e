import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { showErrorToast } from '../../shell/toasts';
import { sizes, spacing } from '../../theme';

export function ShareReminderButton({ section }) {
  const { shareReminder } = useOperations();
  const { runTask } = useAction();
  return (
    <Touchable
      accessibilityHint={`Writes a message to ${section.title}`}
      onPress={() =>
        runTask(() => shareReminder(section.borrowerKey).catch(showErrorToast))
      }
      style={styles.button}
    >
      <Icon name="Share2" size={sizes.smallIcon} />
      <AppText variant="detailStrong" color="primary">
        Share reminder
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
