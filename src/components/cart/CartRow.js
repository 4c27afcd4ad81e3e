import { Chip, ConditionWarningChip, StatusChip } from '../chips';
import { RowSummary } from '../RowSummary';

/** An item that is about to be lent, or is on the draft `sheetId`. */
export function CartRow({ row, sheetId, onRemove }) {
  const isOnOtherDraft = row.sheetState === 'draft' && row.sheetId !== sheetId;
  return (
    <RowSummary
      title={row.name}
      details={[row.assetTag]}
      onRemove={() => onRemove(row.id)}
    >
      {row.status !== 'available' && <StatusChip status={row.status} />}
      {isOnOtherDraft && (
        <Chip label={`On draft ${row.sheetNumber}`} tone="neutral" />
      )}
      <ConditionWarningChip condition={row.condition} />
    </RowSummary>
  );
}
