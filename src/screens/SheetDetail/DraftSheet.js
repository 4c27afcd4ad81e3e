import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { ButtonRow } from '../../components/buttons';
import { TaskButton } from '../../components/TaskButton';
import { ROUTES } from '../../config/routes';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { closeScreen } from '../../shell/routing';
import { showToast } from '../../shell/toasts';
import { SheetBody } from './SheetBody';

export function DraftSheet({ sheet }) {
  const navigation = useNavigation();
  const operations = useOperations();
  const { confirmAction } = useDialogs();
  const action = useAction();
  const { runTask } = action;
  const { id: sheetId, number } = sheet;

  const removeItems = useCallback(
    itemIds => operations.removeSheetItems({ sheetId, itemIds }),
    [operations, sheetId],
  );
  const removeRow = useCallback(
    row => runTask(() => removeItems([row.id])),
    [runTask, removeItems],
  );

  async function submitDraft() {
    await operations.submitSheet(sheetId);
    showToast(`${number} submitted. Its items are reserved.`);
  }

  async function editDraft() {
    // There is one `draft` cart, so only one editor can be in the stack.
    const openEditor = navigation
      .getState()
      .routes.find(route => route.name === ROUTES.draftEdit);
    if (openEditor) {
      const editedNumber = openEditor.params.number;
      showToast(`Go back and finish editing ${editedNumber} first.`, 'warning');
      return;
    }
    await operations.loadDraftIntoCart(sheetId);
    navigation.navigate(ROUTES.draftEdit, { sheetId, number });
  }

  const confirmDiscard = () =>
    confirmAction({
      title: `Discard ${number}?`,
      message: 'The draft will be deleted. Its items stay in the inventory.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });

  async function discardDraft() {
    await operations.discardDraftSheet(sheetId);
    showToast(`${number} discarded.`);
    closeScreen(navigation);
  }

  return (
    <>
      <SheetBody sheet={sheet} onRemoveRow={removeRow} />
      <ActionBar action={action} onRemoveItems={removeItems}>
        <TaskButton label="Submit" action={action} task={submitDraft} />
        <ButtonRow>
          <TaskButton
            label="Discard"
            variant="secondary"
            action={action}
            prompt={confirmDiscard}
            task={discardDraft}
          />
          <TaskButton
            label="Edit"
            variant="secondary"
            action={action}
            task={editDraft}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
