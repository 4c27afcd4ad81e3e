import { AppText } from '../../components/AppText';
import { RestoreBackupCard } from '../../components/backup/RestoreBackupCard';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/Screen';
import { describeOutcomes } from '../../domain/importLabels';
import { formatCount } from '../../utils/text';
import { RowErrorsCard, SkippedLoanNotices } from './importProblems';

export function ImportSummary({ summary }) {
  return (
    <ScrollBody>
      <Card title="Import finished">
        <AppText variant="detail" color="secondary" numberOfLines={2}>
          {summary.fileName}
        </AppText>
        <Notice
          role="status"
          tone="success"
          message={`${formatCount(summary.newCount, 'item')} created`}
        />
        {describeOutcomes(summary).map(line => (
          <AppText key={line}>{line}</AppText>
        ))}
        <SkippedLoanNotices report={summary} />
      </Card>
      <RowErrorsCard errors={summary.errors} />
      {/* Import reopens on its last summary, which must not hide Restore. */}
      <RestoreBackupCard />
    </ScrollBody>
  );
}
