import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button, ButtonRow } from '../../components/buttons';
import { CartRow } from '../../components/cart/CartRow';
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
  const rowProps = useMemo(
    () => ({
      sheetId,
      onRemove: itemId => runTask(() => removeItems([itemId])),
    }),
    [sheetId, runTask, removeItems],
  );

  async function submitDraft() {
    await operations.submitSheet(sheetId);
    showToast(`${number} submitted. Its items are reserved.`);
  }

  async function editDraft() {
    await operations.loadDraftIntoCart(sheetId);
    navigation.navigate(ROUTES.draftEdit, { sheetId, number });
  }

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: `Discard ${number}?`,
      message: 'The draft will be deleted. Its items stay in the inventory.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await operations.discardDraftSheet(sheetId);
      showToast(`${number} discarded.`);
      closeScreen(navigation);
    }
  }

  return (
    <>
      <SheetBody sheet={sheet} RowComponent={CartRow} rowProps={rowProps} />
      <ActionBar action={action} onRemoveItems={removeItems}>
        <Button label="Submit" onPress={() => runTask(submitDraft)} />
        <ButtonRow>
          <Button
            label="Discard"
            variant="secondary"
            onPress={() => runTask(discardDraft)}
          />
          <Button
            label="Edit"
            variant="secondary"
            onPress={() => runTask(editDraft)}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
