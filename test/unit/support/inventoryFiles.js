import fs from 'node:fs';
import path from 'node:path';
import {
  parseInventoryFile,
  validateInventoryRows,
} from '../../../src/formats/inventory';
import { decodeFileContent } from '../../../src/utils/utf8';

/** The bytes of a file that the first release exported. */
export function readVersion1Export(fileName) {
  return fs.readFileSync(
    path.join(__dirname, '../../fixtures/version-1-exports', fileName),
  );
}

/** `content` is a string or a Buffer, decoded as the file picker decodes it. */
export function parseContent(content, name = 'inventory.csv') {
  const bytes = Buffer.from(content);
  return parseInventoryFile({
    name,
    size: bytes.length,
    ...decodeFileContent(bytes.toString('latin1')),
  });
}

/** Resolves to `{ items, errors }`. `chosenColumns` overrides the mapping. */
export async function validateContent(content, chosenColumns) {
  const table = await parseContent(content);
  return validateInventoryRows(table, {
    ...table.columnMapping,
    ...chosenColumns,
  });
}

export function createItem(values) {
  const blanks = { category: '', homeLocation: '', serial: '', notes: '' };
  return { ...blanks, status: 'available', ...values };
}

/** Names that need quotes in CSV and span two lines. */
export function createRecords(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    name: `Handheld radio, "${index}"\nwith a spare battery`,
    assetTag: `RAD-${index}`,
  }));
}

export function formatCsv(records) {
  const lines = records.map(
    ({ name, assetTag }) => `"${name.replaceAll('"', '""')}" ,"${assetTag}"`,
  );
  return ['name,assetTag', ...lines].join('\r\n');
}
