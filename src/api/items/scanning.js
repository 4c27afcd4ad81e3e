import { resolveScannedCode } from '../steps/codeResolution';
import { playHaptic } from '../support/haptics';

export async function lookUpCode(context, rawCode) {
  const result = await context.database.runQuery(execute =>
    resolveScannedCode(execute, rawCode),
  );
  playHaptic(context, result.item ? 'tick' : 'error');
  return result;
}
