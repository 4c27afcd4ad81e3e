import { formatNumber, joinDetails } from '../utils/text';
import { AppText } from './AppText';

/** The heading of a section of an item list, if it has one: "Due today · 3". */
export function SectionTitle({ section, style }) {
  return section.title ? (
    <AppText
      role="heading"
      aria-level={2}
      variant="strong"
      color="primary"
      style={style}
    >
      {joinDetails([section.title, formatNumber(section.rowCount)])}
    </AppText>
  ) : null;
}
