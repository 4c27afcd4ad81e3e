import { formatSectionTitle } from '../domain/itemSections';
import { CardTitle } from './Card';

export function SectionTitle({ section }) {
  return <CardTitle>{formatSectionTitle(section)}</CardTitle>;
}
