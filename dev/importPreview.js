const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

require('@babel/register')({ cwd: path.join(__dirname, '..') });

const { MAX_IMPORT_BYTES } = require('../src/config/limits');
const {
  parseInventoryFile,
  validateInventoryRows,
} = require('../src/formats/inventory');
const { toHeaderKey } = require('../src/formats/inventory/columns');

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--name HEADER] [--asset-tag HEADER]';
const FIELD_BY_OPTION = { name: 'name', 'asset-tag': 'assetTag' };

/** Returns what `filePicker.pickFile` gives for the file at `filePath`. */
function readFile(filePath) {
  const { size } = fs.statSync(filePath);
  const text =
    size > MAX_IMPORT_BYTES ? null : fs.readFileSync(filePath, 'utf8');
  return { name: path.basename(filePath), size, text };
}

function findColumnIndex(headers, header) {
  const index = headers.includes(header)
    ? headers.indexOf(header)
    : headers.map(toHeaderKey).indexOf(toHeaderKey(header));
  if (index === -1) {
    throw new Error(
      `Unknown column: header=${header} headers=${JSON.stringify(headers)}`,
    );
  }
  return index;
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
    if (option in values) {
      columnMapping[field] = findColumnIndex(table.headers, values[option]);
    } else if (columnMapping[field] === null) {
      console.error(
        `Pass --${option} with one of: ${table.headers.join(', ')}`,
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
