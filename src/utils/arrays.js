export function splitIntoChunks(values, chunkSize) {
  const chunks = [];
  for (let index = 0; index < values.length; index += chunkSize) {
    chunks.push(values.slice(index, index + chunkSize));
  }
  return chunks;
}

export function getIds(records) {
  return records.map(record => record.id);
}

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

/** A Map from each `getKey(value)` to its values, in their order. */
export function groupValues(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  }
  return groups;
}
