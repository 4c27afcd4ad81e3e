const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** `formatCount(2, 'item')` returns "2 items". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Shortens `text` to `maxLength` code points, ending with an ellipsis. */
export function truncateText(text, maxLength) {
  const codePoints = [...text.slice(0, 2 * maxLength + 1)];
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join('')}…`
    : text;
}

const MAX_LISTED_COUNT = 5;

/** Joins phrases as "A, B and C", and counts those past MAX_LISTED_COUNT. */
export function formatList(phrases) {
  const listed = phrases.slice(0, MAX_LISTED_COUNT);
  if (phrases.length > listed.length) {
    listed.push(`${formatNumber(phrases.length - listed.length)} more`);
  }
  const last = listed.pop();
  return listed.length > 0 ? `${listed.join(', ')} and ${last}` : last;
}

/** Joins the truthy `details` with middle dots. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
