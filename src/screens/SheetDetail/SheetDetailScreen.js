import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/buttons';
import { RecordFallback } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSheetQuery } from '../../store/subjects/sheets';
import { closeScreen } from '../../shell/routing';
import { DraftSheet } from './DraftSheet';
import { PendingSheet } from './PendingSheet';
import { SheetBody } from './SheetBody';
import { SignedSheet } from './SignedSheet';

function RejectedSheet({ sheet }) {
  const navigation = useNavigation();
  return (
    <>
      <SheetBody sheet={sheet} />
      <ActionBar>
        <Button label="Done" onPress={() => closeScreen(navigation)} />
      </ActionBar>
    </>
  );
}

const CONTENT_BY_STATE = {
  draft: DraftSheet,
  pending: PendingSheet,
  approved: SignedSheet,
  fulfilled: SignedSheet,
  rejected: RejectedSheet,
};

export function SheetDetailScreen({ route }) {
  const query = useSheetQuery(route.params.sheetId);
  const sheet = query.data;
  const Content = CONTENT_BY_STATE[sheet?.state];
  return (
    <Screen title={sheet ? `Sheet ${sheet.number}` : 'Sheet'}>
      {sheet ? <Content sheet={sheet} /> : <RecordFallback query={query} />}
    </Screen>
  );
}
