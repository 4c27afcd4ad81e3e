import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/buttons';
import { TaskButton } from '../../components/TaskButton';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { spacing } from '../../theme';

function ExportButton({ isBusy, onPress }) {
  return (
    <View style={styles.exportButton}>
      <TextButton
        label={isBusy ? 'Exporting…' : 'Export as JSON'}
        icon="Share2"
        disabled={isBusy}
        aria-busy={isBusy}
        onPress={onPress}
      />
    </View>
  );
}

export function ExportRequestButton({
  sheet: { id: sheetId, number },
  action,
}) {
  const operations = useOperations();

  async function exportRequest() {
    const sheetCount = await operations.exportRequests({
      sheetIds: [sheetId],
      layout: 'separate',
    });
    if (sheetCount > 0) {
      showToast(`Request ${number} exported.`);
    }
  }

  return (
    <TaskButton Component={ExportButton} action={action} task={exportRequest} />
  );
}

const styles = StyleSheet.create({
  exportButton: { marginVertical: -spacing.sm },
});
