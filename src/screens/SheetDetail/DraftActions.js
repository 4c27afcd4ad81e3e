import { useNavigation } from '@react-navigation/native';
import { ButtonRow } from '../../components/buttons';
import { TaskButton } from '../../components/TaskButton';
import { ROUTES } from '../../config/routes';
import { useDialogs } from '../../hooks/useDialogs';
import { useResultToast } from '../../hooks/useResultToast';
import { useOperations } from '../../hooks/useRuntime';
import { closeScreen } from '../../shell/routing';
import { showToast } from '../../shell/toasts';

export function DraftActions({ sheet, action }) {
  const navigation = useNavigation();
  const operations = useOperations();
  const showResult = useResultToast();
  const { confirmAction } = useDialogs();
  const { id: sheetId, number } = sheet;

  async function submitDraft() {
    await operations.submitSheet(sheetId);
    await showResult(`${number} submitted. Its items are reserved.`);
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
    </>
  );
}
