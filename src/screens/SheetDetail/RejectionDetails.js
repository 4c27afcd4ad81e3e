import { useSelector } from 'react-redux';
import { LabeledValue } from '../../components/Card';
import { Columns } from '../../components/layout';
import { formatDateTime } from '../../domain/dateLabels';
import { selectToday } from '../../store/deviceSlice';
import { capitalizeText } from '../../utils/text';
import { LabeledParagraph } from './SheetBody';

export function RejectionDetails({ sheet }) {
  const today = useSelector(selectToday);
  return (
    <>
      <Columns>
        <LabeledValue
          label="Rejected by"
          value={sheet.approverName ?? 'Not given'}
        />
        <LabeledValue
          label="Time"
          value={capitalizeText(formatDateTime(sheet.rejectedAt, today))}
        />
      </Columns>
      <LabeledParagraph label="Reason" text={sheet.rejectionReason} />
    </>
  );
}
