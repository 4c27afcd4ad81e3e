import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate, formatTime } from '../../domain/dateLabels';
import { toCalendarDate } from '../../domain/dueDates';
import { colors, sizes, spacing } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText } from '../AppText';
import { Button, ButtonRow } from '../buttons';
import { DialogFrame } from '../dialogs/DialogFrame';
import { Row } from '../layout';

// The window width at which a label and two counts share a line, at font scale 1.
const SINGLE_LINE_MIN_WIDTH = 280;

const COUNT_LABELS = {
  itemCount: 'Items',
  loanCount: 'Checked out',
  transactionCount: 'History',
  sheetCount: 'Sheets',
};

function describeBackupTime(backupAt) {
  if (!backupAt) {
    return 'This backup has no date';
  }
  const date = formatDate(toCalendarDate(new Date(backupAt)));
  return `Backed up ${date}, ${formatTime(backupAt)}`;
}

function CountRow({ label, cells, variant, color, ...props }) {
  const { fontScale, width } = useWindowDimensions();
  const isStacked = width < SINGLE_LINE_MIN_WIDTH * fontScale;
  return (
    <Row canWrap={isStacked} style={styles.row} {...props}>
      <AppText
        variant="detail"
        color="secondary"
        style={isStacked ? styles.stackedLabel : styles.label}
      >
        {label}
      </AppText>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

/** `currentCounts` is absent when the phone's database is damaged. */
export function RestoreDialog({ backup, currentCounts, onClose }) {
  const columns = [
    { title: 'Backup', counts: backup.counts },
    { title: 'This device', counts: currentCounts },
  ].filter(column => column.counts);
  const cancelDialog = () => onClose(false);

  return (
    <DialogFrame title="Restore this backup?" onDismiss={cancelDialog}>
      <View style={styles.body}>
        <AppText variant="strong">
          {describeBackupTime(backup.backupAt)}
        </AppText>
        <View>
          <CountRow
            aria-hidden
            variant="label"
            color="secondary"
            cells={columns.map(({ title }) => title)}
          />
          {Object.entries(COUNT_LABELS).map(([name, label]) => (
            <CountRow
              key={name}
              accessible
              role="group"
              aria-label={`${label}: ${columns
                .map(({ title, counts }) => `${title} ${counts[name]}`)
                .join(', ')}`}
              label={label}
              variant="strong"
              cells={columns.map(({ counts }) => formatNumber(counts[name]))}
            />
          ))}
        </View>
        <AppText>
          {currentCounts
            ? "The backup replaces everything in LendTag on this device. This can't be undone."
            : 'LendTag will open with this backup. The damaged file stays on this device.'}
        </AppText>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={cancelDialog} />
          <Button
            label="Restore"
            variant={currentCounts?.itemCount > 0 ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
        </ButtonRow>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: spacing.md },
  row: {
    paddingVertical: spacing.xs,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  cell: { flex: 1, textAlign: 'right' },
});
