import { memo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import {
  describeSkippedLoans,
  groupRowErrors,
} from '../../domain/importLabels';
import { formatNumber } from '../../utils/text';

const COLLAPSED_RANGE_COUNT = 12;

/** `report` is an import's preview or summary. */
export function SkippedLoanNotices({ report }) {
  return describeSkippedLoans(report).map(message => (
    <Notice key={message} tone="warning" message={message} />
  ));
}

function RowRanges({ ranges }) {
  const [rangeCount, setRangeCount] = useState(COLLAPSED_RANGE_COUNT);
  const isCollapsed = rangeCount < ranges.length;
  return (
    <>
      <AppText variant="detail" color="secondary">
        Rows {ranges.slice(0, rangeCount).join(', ')}
        {isCollapsed && ', …'}
      </AppText>
      {isCollapsed && (
        <TextButton
          label="Show all rows"
          icon="ChevronDown"
          onPress={() => setRangeCount(Infinity)}
        />
      )}
    </>
  );
}

export const RowErrorsCard = memo(function RowErrorsCard({ errors }) {
  if (errors.length === 0) {
    return null;
  }
  return (
    <Card title={`Rows with errors · ${formatNumber(errors.length)}`}>
      {groupRowErrors(errors).map(({ label, message, rowRanges }) => (
        <View key={`${label} ${message}`}>
          <AppText variant="detail">
            <AppText variant="detailStrong" color="danger">
              {label}:
            </AppText>{' '}
            {message}
          </AppText>
          {rowRanges && <RowRanges ranges={rowRanges} />}
        </View>
      ))}
    </Card>
  );
});
