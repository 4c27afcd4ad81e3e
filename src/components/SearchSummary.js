import { formatCount } from '../utils/text';
import { AppText } from './AppText';

/** The result count and spelling correction of `query`, an item list's search. */
export function SearchSummary({ query, style }) {
  const { resultCount, correctedSearch } = query.data?.pages[0] ?? {};
  if (resultCount === undefined) {
    return null;
  }
  const countLabel = formatCount(resultCount, 'result');
  return (
    <AppText
      aria-live="polite"
      variant={correctedSearch ? 'detailStrong' : 'detail'}
      color={correctedSearch ? 'info' : 'secondary'}
      style={style}
    >
      {correctedSearch
        ? `No exact match. Showing ${countLabel} for “${correctedSearch}”.`
        : countLabel}
    </AppText>
  );
}
