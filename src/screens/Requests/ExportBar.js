import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button, ButtonRow } from '../../components/buttons';
import { Notice } from '../../components/Notice';
import { OptionGroup } from '../../components/OptionGroup';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { formatCount } from '../../utils/text';
import { showToast } from '../../shell/toasts';

const LAYOUT_LABELS = {
  array: 'All in one file',
  separate: 'One file per sheet',
};

/** Exports all pending sheets or, while `selectedIds` is not null, those. */
export function ExportBar({ pendingCount, selectedIds, onSelectionEnd }) {
  const { exportRequests } = useOperations();
  const action = useAction();
  const [layout, setLayout] = useState('array');

  const exportSheets = options =>
    action.runTask(async () => {
      const sheetCount = await exportRequests(options);
      if (sheetCount > 0) {
        showToast(`Exported ${formatCount(sheetCount, 'request')}.`);
        onSelectionEnd();
      }
    });

  if (selectedIds) {
    return (
      <ActionBar action={action} isAboveTabs>
        <OptionGroup
          label="Files"
          labels={LAYOUT_LABELS}
          value={layout}
          onChange={setLayout}
        />
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onSelectionEnd} />
          <Button
            label={`Export ${selectedIds.length} selected`}
            disabled={selectedIds.length === 0}
            isBusy={action.isBusy}
            onPress={() => exportSheets({ sheetIds: selectedIds, layout })}
          />
        </ButtonRow>
      </ActionBar>
    );
  }
  return (
    <ActionBar action={action} isAboveTabs>
      {pendingCount === 0 && (
        <Notice
          tone="neutral"
          message="No sheet is pending, so there is nothing to export."
        />
      )}
      <Button
        label={
          pendingCount > 0
            ? `Export ${pendingCount} pending as JSON`
            : 'Export pending as JSON'
        }
        icon="Share2"
        disabled={pendingCount === 0}
        isBusy={action.isBusy}
        onPress={() => exportSheets()}
      />
    </ActionBar>
  );
}
