import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Notice } from '../../components/Notice';
import { OptionGroup } from '../../components/OptionGroup';
import { ScrollBody } from '../../components/Screen';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';

const POLICY_LABELS = { skip: 'Skip', update: 'Update' };
const POLICY_DESCRIPTIONS = {
  skip: 'Those items stay as they are.',
  update:
    'Filled cells replace what is stored. Blank cells, statuses and loans stay as they are.',
};

function describeRestoredState({ loanCount, retiredCount }) {
  return `${formatCount(loanCount, 'active loan')} and ${formatCount(
    retiredCount,
    'retired item',
  )}`;
}

export function PreviewNotices({ preview, isBackup }) {
  const { items, errors } = preview;
  return (
    <>
      <Notice
        role="status"
        tone={errors.length > 0 || items.length === 0 ? 'warning' : 'success'}
        message={joinDetails([
          formatCount(items.length, 'valid row'),
          formatCount(errors.length, 'error'),
        ])}
      />
      {isBackup && (
        <Notice
          tone="info"
          message={`This backup restores ${describeRestoredState(
            preview,
          )}. Pending items arrive as available. History, conditions and sheets are not in it.`}
        />
      )}
    </>
  );
}

export function DuplicatePolicyCard({ existingCount, value, onChange }) {
  return (
    <Card
      title={`Tags already in the inventory · ${formatNumber(existingCount)}`}
    >
      <OptionGroup
        label="Existing tags"
        labels={POLICY_LABELS}
        value={value}
        onChange={onChange}
      />
      <AppText variant="detail" color="secondary">
        {POLICY_DESCRIPTIONS[value]}
      </AppText>
    </Card>
  );
}

export function SummaryCard({ summary, errorCount, duplicatePolicy }) {
  const { newCount, existingCount, loanCount, retiredCount } = summary;
  const existingOutcome = duplicatePolicy === 'update' ? 'updated' : 'skipped';
  const lines = [
    existingCount > 0 &&
      `${formatCount(existingCount, 'existing item')} ${existingOutcome}`,
    loanCount + retiredCount > 0 &&
      `${describeRestoredState(summary)} restored`,
    errorCount > 0 && `${formatCount(errorCount, 'row')} with errors left out`,
  ];
  return (
    <Card title="Import finished">
      <Notice
        role="status"
        tone="success"
        message={`${formatCount(newCount, 'item')} created`}
      />
      {lines.filter(Boolean).map(line => (
        <AppText key={line}>{line}</AppText>
      ))}
    </Card>
  );
}

function ErrorRow({ row }) {
  return (
    <AppText variant="detail">
      <AppText variant="detailStrong" color="danger">
        Row {row.rowNumber}:
      </AppText>{' '}
      {row.message}
    </AppText>
  );
}

const getRowKey = row => String(row.rowNumber);

/** `children`, then the list of row `errors` if there are any. */
export function ReportBody({ errors = [], children }) {
  if (errors.length === 0) {
    return <ScrollBody>{children}</ScrollBody>;
  }
  return (
    <CardList
      header={children}
      title={`Rows with errors · ${formatNumber(errors.length)}`}
      rows={errors}
      keyExtractor={getRowKey}
      RowComponent={ErrorRow}
    />
  );
}
