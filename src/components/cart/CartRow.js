import { Chip, ConditionWarningChip, StatusChip } from '../chips';
import { RowSummary } from '../RowSummary';

/** An item that is about to be lent or put on a sheet. */
export function CartRow({ row, cartType, onRemove }) {
  const isOnOtherDraft = cartType === 'check_out' && row.sheetState === 'draft';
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
