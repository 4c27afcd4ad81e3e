import {
  selectItemByTags,
  selectItemsByBareTag,
  selectItemsByCodes,
  selectItemsByUnpaddedCode,
} from '../../db/itemLookups';
import { parseScannedCode } from '../../domain/scannedCodes';

function getOnlyItem(items) {
  return items.length === 1 ? items[0] : null;
}

/** The item in the closest tier that has any, unless that tier has several. */
async function findSuggestion(execute, { code, suggestionTiers }) {
  let items = await selectItemsByUnpaddedCode(execute, code);
  for (const codes of suggestionTiers) {
    if (items.length === 0) {
      items = await selectItemsByCodes(execute, codes);
    }
  }
  return getOnlyItem(items);
}

/**
 * Returns `{ code, item }`. For an unknown code, `item` is null and
 * `suggestion` is the one item that the code resembles, or null.
 */
export async function resolveScannedCode(execute, rawCode) {
  const parsedCode = parseScannedCode(rawCode);
  const { code, tagCandidates } = parsedCode;
  const item =
    (await selectItemByTags(execute, tagCandidates)) ??
    getOnlyItem(await selectItemsByBareTag(execute, code));
  return item
    ? { code, item }
    : { code, item, suggestion: await findSuggestion(execute, parsedCode) };
}
