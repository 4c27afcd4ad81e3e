const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

require('@babel/register')({ cwd: path.join(__dirname, '..') });

const { MAX_IMPORT_BYTES } = require('../src/config/limits');
const {
  parseInventoryFile,
  validateInventoryRows,
} = require('../src/formats/inventory');
const { decodeFileContent } = require('../src/utils/utf8');

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--name HEADER] [--asset-tag HEADER]';
const FIELD_BY_OPTION = { name: 'name', 'asset-tag': 'assetTag' };

/** Returns what `filePicker.pickFile` gives for the file at `filePath`. */
function readFile(filePath) {
  const { size } = fs.statSync(filePath);
  const content =
    size > MAX_IMPORT_BYTES
      ? { header: '', text: null }
      : decodeFileContent(fs.readFileSync(filePath, 'latin1'));
  return { name: path.basename(filePath), size, ...content };
}

function findColumnIndex(columns, option, header) {
  const column =
    columns.find(({ label }) => label === header) ??
    columns.find(({ label }) => label.toLowerCase() === header?.toLowerCase());
  if (!column) {
    const labels = columns.map(({ label }) => label).join(', ');
    throw new Error(
      `No ${option} column. Pass --${option} with one of: ${labels}`,
    );
  }
  return column.index;
}

async function previewImport() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string' }, 'asset-tag': { type: 'string' } },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  // npm runs a script in the project root and puts the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  const table = await parseInventoryFile(readFile(filePath));

  const columnMapping = { ...table.columnMapping };
  for (const [option, field] of Object.entries(FIELD_BY_OPTION)) {
    if (option in values || columnMapping[field] === null) {
      columnMapping[field] = findColumnIndex(
        table.columns,
        option,
        values[option],
      );
    }
  }
  const result = await validateInventoryRows(table, columnMapping);
  console.log(JSON.stringify(result, null, 2));
}

previewImport().catch(error => {
  console.error(error.userMessage ?? error.message);
  // process.exit() would truncate output that a pipe has not yet accepted.
  process.exitCode = 1;
});
