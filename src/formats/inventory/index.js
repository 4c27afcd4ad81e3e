export { parseInventoryFile } from './parseFile';
export { validateInventoryRows } from './validateRows';
export { createInventoryWriter, JSON_ARRAY_FORMAT } from './writers';
