import escapeHtml from 'escape-html';
import { formatTime, formatWeekdayDate } from '../domain/dateLabels';
import { toCalendarDate } from '../domain/dueDates';
import {
  describeItemCount,
  getProgressRemark,
  listStateRemarks,
} from '../domain/sheetLabels';
import { getDisplayState } from '../domain/sheetState';
import { colors } from '../theme';

// A running header is not portable: WebKit repeats neither <thead> nor a fixed
// element, and older Android WebViews lack @page margin boxes. Instead, the
// document is a series of blocks, each shorter than a page, and every block
// after the opening details prints the sheet number.

// A block of the purpose is at most about 33 lines, even in a full-width script.
const LINE_LENGTH = 36;
const MAX_BLOCK_LENGTH = 1200;
const TOKEN_PATTERN = new RegExp(`\\S{1,${LINE_LENGTH}} ?|\\s`, 'gu');

// iOS ignores the @page margin and prints no backgrounds. WebKit honors
// page-break-inside on a block, but not on a table row.
const STYLE_SHEET = `
  @page { margin: 12mm 8mm; }
  body { margin: 0; padding: 0 10mm; font: 11pt/1.4 sans-serif;
    color: ${colors.text}; overflow-wrap: anywhere; word-wrap: break-word; }
  h1 { margin: 6mm 0 8pt; padding-bottom: 6pt; font-size: 18pt;
    color: ${colors.primary}; border-bottom: 2pt solid ${colors.primary}; }
  bdi { white-space: pre-wrap; }
  .block { page-break-inside: avoid; }
  .cells { display: table; width: 100%; table-layout: fixed; }
  .cells > div { display: table-cell; padding: 4pt 6pt; vertical-align: top; }
  .label { width: 20%; color: ${colors.secondaryText}; }
  .remark { font-size: 9pt; font-style: italic; }
  .tag { width: 28%; }
  .heading { margin-top: 12pt; font-weight: bold; page-break-after: avoid;
    border-bottom: 1pt solid ${colors.primary}; }
  .item { border-bottom: 1px solid ${colors.border}; }
  .signatures { padding-top: 16pt; }
  .signatures .cells > div { vertical-align: bottom; }
  .signatures img { display: block; max-width: 100%; max-height: 28mm; }
  .signatures p { margin: 4pt 0 0; padding-top: 4pt;
    border-top: 1px solid ${colors.secondaryText}; }`;

// <bdi> keeps right-to-left text from reordering its neighbors.
function formatText(text) {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function formatTimestamp(timestamp) {
  const calendarDate = toCalendarDate(new Date(timestamp));
  return `${formatWeekdayDate(calendarDate)} ${formatTime(timestamp)}`;
}

function formatBlock(className, cells) {
  return `<div class="block ${className}"><div class="cells">${cells}</div></div>`;
}

function formatDetailBlock([label, value]) {
  const cells = `<div class="label">${label}</div>`;
  return formatBlock('detail', `${cells}<div>${formatText(value)}</div>`);
}

function formatLineBlock(className, [label, item, tag]) {
  return formatBlock(
    className,
    `<div class="label">${label}</div><div>${item}</div><div class="tag">${tag}</div>`,
  );
}

function formatItemBlock(sheet, row, index) {
  const remarks = listStateRemarks(sheet, row).map(
    ({ text }) => `<div class="remark">${formatText(text)}</div>`,
  );
  return formatLineBlock('item', [
    `${sheet.number} / ${index + 1}`,
    formatText(row.name) + remarks.join(''),
    formatText(row.assetTag),
  ]);
}

function formatSignatureCell(label, png, number) {
  if (!png) {
    return '<div></div>';
  }
  const source = escapeHtml(`data:image/png;base64,${png}`);
  return `<div><img alt="${label}" src="${source}"><p>${label}, ${number}</p></div>`;
}

/** Splits `text` between words into parts that each fit on a page. */
function splitLongText(text) {
  const parts = [];
  let partLength = Infinity;
  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    if (partLength >= MAX_BLOCK_LENGTH) {
      parts.push('');
      partLength = 0;
    }
    parts[parts.length - 1] += token;
    partLength += /[\n\t]/.test(token) ? LINE_LENGTH : token.length;
  }
  return parts;
}

/** What has become of the sheet since it was signed. */
function describeOutcome(sheet) {
  switch (getDisplayState(sheet)) {
    case 'released': {
      const time = sheet.releasedAt && ` ${formatTimestamp(sheet.releasedAt)}`;
      return `Released${time ?? ''}. Nothing was checked out on this sheet.`;
    }
    case 'fulfilled':
      return `Fulfilled, ${describeItemCount(sheet)}`;
    default:
      return `Approved, ${getProgressRemark(sheet).text.toLowerCase()}`;
  }
}

function listDetails(sheet) {
  const { number, dueDate, loanDueDate } = sheet;
  const hasNewDueDate = loanDueDate && loanDueDate !== dueDate;
  const purposeParts = splitLongText(sheet.purpose ?? '');
  const purposeLabel =
    purposeParts.length > 1 ? `${number} purpose` : 'Purpose';
  return [
    ['Borrower', sheet.borrower],
    ['Due date', formatWeekdayDate(dueDate)],
    ['Now due', hasNewDueDate && formatWeekdayDate(loanDueDate)],
    ['Location', sheet.locationText],
    ['Approved by', sheet.approverName],
    ['Signed', formatTimestamp(sheet.signedAt)],
    ['State', describeOutcome(sheet)],
    ...purposeParts.map(part => [purposeLabel, part]),
  ].filter(([, value]) => value);
}

export function formatSheetTitle({ number }) {
  return `Approval sheet ${number}`;
}

/** The HTML of a signed sheet's PDF. */
export function formatSheetHtml(sheet) {
  const { number, items } = sheet;
  const itemBlocks = items.map((row, index) =>
    formatItemBlock(sheet, row, index),
  );
  const signatureCells = [
    ['Approver signature', sheet.signaturePng],
    ['Borrower signature', sheet.borrowerSignaturePng],
  ].map(([label, png]) => formatSignatureCell(label, png, number));
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${number}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>${formatSheetTitle(sheet)}</h1>
${listDetails(sheet).map(formatDetailBlock).join('')}
${formatLineBlock('heading', ['Line', 'Item', 'Asset tag'])}
${itemBlocks.join('\n')}
${formatBlock('signatures', signatureCells.join(''))}
</body>
</html>`;
}
