import { RecordLoader } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSheetQuery } from '../../store/subjects/sheets';
import { DraftSheet } from './DraftSheet';
import { PendingSheet } from './PendingSheet';
import { RejectedSheet } from './RejectedSheet';
import { SignedSheet } from './SignedSheet';

const CONTENT_BY_STATE = {
  draft: DraftSheet,
  pending: PendingSheet,
  approved: SignedSheet,
  fulfilled: SignedSheet,
  rejected: RejectedSheet,
};

function renderSheet(sheet) {
  const Content = CONTENT_BY_STATE[sheet.state];
  return <Content key={sheet.id} sheet={sheet} />;
}

export function SheetDetailScreen({ route }) {
  const query = useSheetQuery(route.params.sheetId);
  return (
    <Screen title={query.data ? `Sheet ${query.data.number}` : 'Sheet'}>
      <RecordLoader query={query}>{renderSheet}</RecordLoader>
    </Screen>
  );
}
