import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { ROUTES } from '../../config/routes';

const EMPTY_FILTER_TITLES = {
  available: 'Nothing is available',
  checked_out: 'Nothing is checked out',
  overdue: 'Nothing is overdue',
  retired: 'Nothing is retired',
};

export function EmptyInventory() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="PackageOpen"
      title="No items yet"
      message="Add your equipment one item at a time, or import a CSV or JSON list. Everything stays on this device."
    >
      <Button
        label="Add item"
        onPress={() => navigation.navigate(ROUTES.itemEdit)}
      />
      <Button
        label="Import"
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.import)}
      />
    </EmptyState>
  );
}

/** The inventory has items, but none is in `filter` and matches `search`. */
export function EmptyResults({ filter, search, onShowAll }) {
  return (
    <EmptyState
      icon={search ? 'SearchX' : 'PackageOpen'}
      title={(!search && EMPTY_FILTER_TITLES[filter]) || 'No matching items'}
      message={
        filter === 'all'
          ? 'Check the spelling, or try fewer words.'
          : 'Other items may be under another filter.'
      }
    >
      {filter !== 'all' && (
        <Button
          label={search ? 'Search all items' : 'Show all items'}
          variant="secondary"
          onPress={onShowAll}
        />
      )}
    </EmptyState>
  );
}
