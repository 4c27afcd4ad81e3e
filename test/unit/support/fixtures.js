import { readFileSync } from 'fs';
import path from 'path';

/**
 * The bytes of a populated database as schema `version` wrote it. Every later
 * version must migrate the file, so it is never regenerated after its release.
 */
export function readFixture(version) {
  const filePath = path.join(
    __dirname,
    `../../fixtures/version-${version}.sqlite`,
  );
  return new Uint8Array(readFileSync(filePath));
}
