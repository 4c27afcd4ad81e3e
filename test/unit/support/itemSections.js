import { listItems } from '../../../src/api/items/itemLists';
import { readAllPages } from './queries';

/** Each section of an item list as `[heading, assetTags]`; no heading is null. */
export async function listSections(context, query) {
  const sections = [];
  for (const row of await readAllPages(context, listItems, query)) {
    const { title, rowCount } = row.section;
    if (row.isSectionStart) {
      sections.push([title ? `${title} · ${rowCount}` : null, []]);
    }
    sections.at(-1)[1].push(row.assetTag);
  }
  return sections;
}
