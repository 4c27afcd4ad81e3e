import { useSelector } from 'react-redux';
import { ActionBar } from '../../components/ActionBar';
import { LabeledValue } from '../../components/Card';
import { Columns } from '../../components/layout';
import { formatDateTime } from '../../domain/dateLabels';
import { useAction } from '../../hooks/useAction';
import { selectToday } from '../../store/deviceSlice';
import { capitalizeText } from '../../utils/text';
import { CopyToCartButton } from './CopyToCartButton';
import { LabeledParagraph, SheetBody } from './SheetBody';

function RejectionDetails({ sheet }) {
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

/** A rejected or withdrawn sheet. */
export function RejectedSheet({ sheet }) {
  const action = useAction();
  return (
    <>
      <SheetBody sheet={sheet}>
        {sheet.rejectedAt && <RejectionDetails sheet={sheet} />}
      </SheetBody>
      <ActionBar action={action}>
        <CopyToCartButton sheet={sheet} action={action} />
      </ActionBar>
    </>
  );
}
