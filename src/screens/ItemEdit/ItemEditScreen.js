import { memo } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button, ButtonRow } from '../../components/buttons';
import { RecordLoader } from '../../components/EmptyState';
import { Screen, ScrollBody } from '../../components/Screen';
import { withForm } from '../../components/withForm';
import { useItemQuery } from '../../store/subjects/items';
import { HistoryList } from './HistoryList';
import { ItemFields } from './ItemFields';
import { StatusCard } from './StatusCard';
import { useItemActions } from './useItemActions';
import { useItemForm, useItemSave } from './useItemForm';

const NEXT_ACTIONS = {
  available: { label: 'Check out', actionName: 'checkOut' },
  checked_out: { label: 'Check in', actionName: 'checkIn' },
  pending: { label: 'Open sheet', actionName: 'openSheet' },
  retired: { label: 'Restore', actionName: 'restore' },
};

const ItemBody = memo(function ItemBody({ item, runTask, ...fieldProps }) {
  return (
    <HistoryList
      item={item}
      runTask={runTask}
      header={
        <>
          <StatusCard item={item} runTask={runTask} />
          <ItemFields {...fieldProps} />
        </>
      }
    />
  );
});

function ItemEditor({ item, form }) {
  const { action, hasChanges, exitScreen, submitForm } = useItemSave(form, {
    itemId: item.id,
  });
  const { runTask } = action;
  const itemActions = useItemActions({ item, runTask, exitScreen });
  const { label, actionName } = NEXT_ACTIONS[item.status];
  return (
    <>
      <ItemBody
        item={item}
        runTask={runTask}
        control={form.control}
        setValue={form.setValue}
      />
      <ActionBar action={action}>
        <ButtonRow isPrimaryWide>
          <Button
            label="More"
            variant="secondary"
            onPress={itemActions.openMoreOptions}
          />
          <Button
            label={hasChanges ? 'Save' : label}
            onPress={hasChanges ? submitForm : itemActions[actionName]}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

function useStoredItemForm({ item }) {
  return useItemForm(item);
}

const ItemForm = withForm(useStoredItemForm, ItemEditor);

function StoredItemScreen({ itemId }) {
  const query = useItemQuery(itemId);
  return (
    <Screen title={query.data?.name ?? 'Item'}>
      <RecordLoader query={query}>
        {item => <ItemForm item={item} />}
      </RecordLoader>
    </Screen>
  );
}

function NewItemScreen({ assetTag, cartTarget }) {
  const form = useItemForm({ assetTag });
  const { action, submitForm } = useItemSave(form, { cartTarget });
  return (
    <Screen title="New item">
      <ScrollBody>
        <ItemFields control={form.control} setValue={form.setValue} />
      </ScrollBody>
      <ActionBar action={action}>
        <Button label="Save" onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}

export function ItemEditScreen({ route: { params = {} } }) {
  return params.itemId ? (
    <StoredItemScreen itemId={params.itemId} />
  ) : (
    <NewItemScreen {...params} />
  );
}
