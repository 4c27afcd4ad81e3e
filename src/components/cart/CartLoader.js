import {
  useCartDetailsQuery,
  useCartRowsQuery,
} from '../../store/subjects/carts';
import { hasResult, QueryFallback } from '../EmptyState';
import { Screen } from '../Screen';

/** Renders `Content` with the `cart` once its rows and details have loaded. */
export function CartLoader({ cartType, title, Content, ...contentProps }) {
  const rowsQuery = useCartRowsQuery(cartType);
  const detailsQuery = useCartDetailsQuery(cartType);
  const pendingQuery = [rowsQuery, detailsQuery].find(
    query => !hasResult(query),
  );
  return (
    <Screen title={title}>
      {pendingQuery ? (
        <QueryFallback query={pendingQuery} />
      ) : (
        <Content
          cart={{
            cartType,
            rows: rowsQuery.data,
            storedDetails: detailsQuery.data,
          }}
          {...contentProps}
        />
      )}
    </Screen>
  );
}
