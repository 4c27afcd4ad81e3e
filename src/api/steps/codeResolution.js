import { selectItemByTags, selectSimilarItems } from '../../db/itemLookups';
import { parseScannedCode } from '../../domain/scannedCodes';

/**
 * Returns `{ code, item }`. For an unknown code, `item` is null and
 * `suggestion` is the one item that the code resembles, if there is exactly one.
 */
export async function resolveScannedCode(execute, rawCode) {
  const { code, tagCandidates } = parseScannedCode(rawCode);
  const item = await selectItemByTags(execute, tagCandidates);
  if (item) {
    return { code, item };
  }
  const similarItems = await selectSimilarItems(execute, code);
  return {
    code,
    item,
    suggestion: similarItems.length === 1 ? similarItems[0] : null,
  };
}
