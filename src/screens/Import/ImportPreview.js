import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { OptionGroup } from '../../components/OptionGroup';
import { ScrollBody } from '../../components/Screen';
import {
  describeNewItems,
  describeRowCounts,
  describeUnusedColumns,
} from '../../domain/importLabels';
import { formatCount, formatNumber } from '../../utils/text';
import { ColumnChooser } from './ColumnChooser';
import { RowErrorsCard, SkippedLoanNotices } from './importProblems';

const POLICY_LABELS = { skip: 'Skip', update: 'Update' };

function DuplicatePolicyCard({ preview, value, onChange }) {
  const existingCount = formatNumber(preview.existingCount);
  const changedItems = formatCount(preview.changedCount, 'item');
  return (
    <Card title={`Tags already in the inventory · ${existingCount}`}>
      <OptionGroup
        label="Existing tags"
        labels={POLICY_LABELS}
        value={value}
        onChange={onChange}
      />
      <AppText variant="detail" color="secondary">
        {value === 'skip'
          ? 'Those items stay as they are.'
          : `${changedItems} will change. Filled cells replace what is stored. Blank cells, statuses and loans stay as they are.`}
      </AppText>
    </Card>
  );
}

/** What confirming `flow` would do. It has no `preview` until the rows are checked. */
export function ImportPreview({ flow }) {
  const { file, columnMapping, preview } = flow;
  const { fileName, table } = file;
  const unusedColumns = describeUnusedColumns(table, columnMapping);
  return (
    <ScrollBody>
      <AppText variant="title" numberOfLines={2}>
        {fileName}
      </AppText>
      {preview && (
        <>
          <Notice
            role="status"
            tone={preview.errors.length > 0 ? 'warning' : 'success'}
            message={describeRowCounts(table, preview)}
          />
          <SkippedLoanNotices report={preview} />
          {preview.existingCount > 0 && (
            <DuplicatePolicyCard
              preview={preview}
              value={flow.duplicatePolicy}
              onChange={flow.changeDuplicatePolicy}
            />
          )}
          {preview.newCount > 0 && (
            <Notice tone="info" message={describeNewItems(table, preview)} />
          )}
          {unusedColumns && <Notice tone="neutral" message={unusedColumns} />}
        </>
      )}
      <ColumnChooser
        columns={table.columns}
        columnMapping={columnMapping}
        onChange={flow.changeColumns}
      />
      {preview && <RowErrorsCard errors={preview.errors} />}
    </ScrollBody>
  );
}
