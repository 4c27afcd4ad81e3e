import escapeHtml from 'escape-html';
import { formatTime, formatWeekdayDate } from '../domain/dateLabels';
import { toCalendarDate } from '../domain/dueDates';
import { colors } from '../theme';

// iOS ignores the @page margin, so the body has padding of its own.
const STYLE_SHEET = `
  @page { margin: 12mm 8mm; }
  body { margin: 0; padding: 6mm 10mm; font: 11pt/1.4 sans-serif;
    color: ${colors.text}; overflow-wrap: anywhere; word-wrap: break-word; }
  h1 { margin: 0 0 12pt; padding-bottom: 6pt; font-size: 18pt;
    color: ${colors.primary}; border-bottom: 2pt solid ${colors.primary}; }
  table { width: 100%; margin-bottom: 16pt; border-collapse: collapse;
    table-layout: fixed; }
  tr, .signatures { page-break-inside: avoid; }
  th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; }
  th { color: ${colors.secondaryText}; }
  bdi { white-space: pre-wrap; }
  .details th { width: 22%; }
  .items th { background: ${colors.tint}; }
  .items td { border-bottom: 1px solid ${colors.border}; }
  .items .number { width: 8%; }
  .items .tag { width: 32%; }
  .signatures img { display: block; max-width: 100%; max-height: 28mm; }
  .signatures td { vertical-align: bottom; }
  .signatures p { margin: 4pt 0 0; padding-top: 4pt;
    border-top: 1px solid ${colors.secondaryText}; }`;

// <bdi> keeps right-to-left text from reordering its neighbors.
function formatText(text) {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function formatDetailRow([label, value]) {
  return value ? `<tr><th>${label}</th><td>${formatText(value)}</td></tr>` : '';
}

function formatItemRow({ name, assetTag }, index) {
  return `<tr><td>${index + 1}</td><td>${formatText(name)}</td>
    <td>${formatText(assetTag)}</td></tr>`;
}

function formatSignatureCell(label, png) {
  if (!png) {
    return '<td></td>';
  }
  const source = escapeHtml(`data:image/png;base64,${png}`);
  return `<td><img alt="${label}" src="${source}"><p>${label}</p></td>`;
}

/** The HTML of a signed sheet's PDF. */
export function formatSheetHtml(sheet) {
  const signedDate = toCalendarDate(new Date(sheet.signedAt));
  const details = [
    ['Borrower', sheet.borrower],
    ['Purpose', sheet.purpose],
    ['Due date', formatWeekdayDate(sheet.dueDate)],
    ['Approved by', sheet.approverName],
    [
      'Signed',
      `${formatWeekdayDate(signedDate)} ${formatTime(sheet.signedAt)}`,
    ],
  ];
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${sheet.number}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>Approval sheet ${sheet.number}</h1>
<table class="details">${details.map(formatDetailRow).join('')}</table>
<table class="items">
<thead><tr><th class="number">No.</th><th>Item</th><th class="tag">Asset tag</th></tr></thead>
<tbody>${sheet.items.map(formatItemRow).join('')}</tbody>
</table>
<table class="signatures"><tr>
${formatSignatureCell('Approver signature', sheet.signaturePng)}
${formatSignatureCell('Borrower signature', sheet.borrowerSignaturePng)}
</tr></table>
</body>
</html>`;
}
