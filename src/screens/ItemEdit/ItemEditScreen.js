import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { ActionBar } from '../../components/ActionBar';
import { Button, ButtonRow } from '../../components/buttons';
import { RecordFallback } from '../../components/EmptyState';
import { Screen, ScrollBody } from '../../components/Screen';
import { itemSchema } from '../../domain/schemas';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useItemQuery } from '../../store/subjects/items';
import { showErrorToast, showToast } from '../../shell/toasts';
import { HistoryList } from './HistoryList';
import { ItemFields } from './ItemFields';
import { StatusCard } from './StatusCard';
import { useItemActions } from './useItemActions';

/** Edits `item`, or creates one with `assetTag` and adds it to `cartType`. */
function ItemEditor({ item, assetTag, cartType }) {
  const operations = useOperations();
  const action = useAction();
  const form = useForm({
    values: itemSchema.cast(item ?? { assetTag }, { stripUnknown: true }),
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(itemSchema),
  });
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  const exitScreen = useUnsavedChangesGuard(hasChanges);
  const itemActions = useItemActions({
    item,
    runTask: action.runTask,
    exitScreen,
  });

  async function saveItem(values) {
    try {
      const itemId = await operations.saveItem({ itemId: item?.id, values });
      showToast(`Saved ${values.name}.`);
      if (cartType) {
        await operations
          .addItemToCart({ cartType, itemId })
          .catch(showErrorToast);
      }
      exitScreen();
    } catch (error) {
      if (!error.details?.field) {
        throw error;
      }
      form.setError(
        error.details.field,
        { message: error.userMessage },
        { shouldFocus: true },
      );
    }
  }

  const fields = <ItemFields form={form} />;
  return (
    <>
      {item ? (
        <HistoryList
          itemId={item.id}
          header={
            <>
              <StatusCard item={item} itemActions={itemActions} />
              {fields}
            </>
          }
        />
      ) : (
        <ScrollBody>{fields}</ScrollBody>
      )}
      <ActionBar action={action}>
        <ButtonRow>
          {item && (
            <Button
              label="More"
              variant="secondary"
              onPress={itemActions.openMoreOptions}
            />
          )}
          <Button
            label="Save"
            onPress={() => action.runTask(form.handleSubmit(saveItem))}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

function StoredItemScreen({ itemId }) {
  const query = useItemQuery(itemId);
  return (
    <Screen title={query.data?.name ?? 'Item'}>
      {query.data ? (
        <ItemEditor item={query.data} />
      ) : (
        <RecordFallback query={query} />
      )}
    </Screen>
  );
}

export function ItemEditScreen({ route: { params = {} } }) {
  return params.itemId ? (
    <StoredItemScreen itemId={params.itemId} />
  ) : (
    <Screen title="New item">
      <ItemEditor assetTag={params.assetTag} cartType={params.cartType} />
    </Screen>
  );
}
