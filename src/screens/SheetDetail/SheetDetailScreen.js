import { useRef, useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { RecordLoader } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { canApplySheetAction } from '../../domain/sheetState';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { useSheetQuery } from '../../store/subjects/sheets';
import { ApprovalCard } from './ApprovalCard';
import { CopyToCartButton } from './CopyToCartButton';
import { DraftActions } from './DraftActions';
import { ExportRequestButton } from './ExportRequestButton';
import { PendingActions } from './PendingActions';
import { RejectionDetails } from './RejectionDetails';
import { SheetBody } from './SheetBody';
import { SignedActions } from './SignedActions';
import { SignOffCard } from './SignOffCard';
import { useRowRemoval } from './useRowRemoval';

const ACTIONS_BY_STATE = {
  draft: DraftActions,
  pending: PendingActions,
  approved: SignedActions,
  fulfilled: SignedActions,
  rejected: CopyToCartButton,
};

function SheetContent({ sheet }) {
  const { removeSheetItems } = useOperations();
  const action = useAction({ hasBusyState: false });
  const removeRow = useRowRemoval(sheet.id, action.runTask);
  const listRef = useRef(null);
  const signOffRef = useRef(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const isPending = sheet.state === 'pending';
  const canRemove = canApplySheetAction('removeItems', sheet);
  const removeItems = itemIds =>
    removeSheetItems({ sheetId: sheet.id, itemIds });
  const Actions = ACTIONS_BY_STATE[sheet.state];
  return (
    <>
      <SheetBody
        ref={listRef}
        sheet={sheet}
        progressAction={
          isPending && <ExportRequestButton sheet={sheet} action={action} />
        }
        onRemoveRow={canRemove && removeRow}
        panel={
          isPending ? (
            <SignOffCard
              ref={signOffRef}
              sheet={sheet}
              onDrawingChange={setIsDrawing}
            />
          ) : (
            sheet.signedAt && <ApprovalCard sheet={sheet} />
          )
        }
        scrollEnabled={!(isPending && isDrawing)}
      >
        {sheet.rejectedAt && <RejectionDetails sheet={sheet} />}
      </SheetBody>
      <ActionBar action={action} onRemoveItems={canRemove && removeItems}>
        <Actions
          sheet={sheet}
          action={action}
          {...(isPending && { listRef, signOffRef })}
        />
      </ActionBar>
    </>
  );
}

function renderSheet(sheet) {
  return <SheetContent key={sheet.id} sheet={sheet} />;
}

export function SheetDetailScreen({ route }) {
  const query = useSheetQuery(route.params.sheetId);
  return (
    <Screen title={query.data ? `Sheet ${query.data.number}` : 'Sheet'}>
      <RecordLoader query={query}>{renderSheet}</RecordLoader>
    </Screen>
  );
}
