import fc from 'fast-check';
import { AppError, getUserMessage } from '../../../src/domain/AppError';
import { formatLogEntry, guardLogger } from '../../../src/utils/errorLog';
import { redactMessage } from '../../../src/utils/redaction';
import { TimeoutError } from '../../../src/utils/timeouts';
import { createFakeLogger } from '../../fakes/logger';
import { FAKE_SIGNATURE_PNG } from '../../fakes/services';
import { dumpLog, listLogLines } from '../../support/failures';

describe('the guarded logger', () => {
  let logger, context;

  beforeEach(() => {
    logger = guardLogger(createFakeLogger());
    context = { services: { logger } };
  });

  test('receives an error once, under the first operation that logs it', () => {
    const error = new Error('No activity');
    logger.logError('shareFiles', error);
    logger.logError('runAction', error);
    logger.logError('shareFiles', new Error('No activity'));
    expect(listLogLines(context)).toEqual(
      Array(2).fill('shareFiles: No activity'),
    );
  });

  test('receives the cause of an AppError, and neither its user message nor its details', () => {
    const cause = Object.assign(new Error('ENOSPC'), { value: 'Zainab' });
    logger.logError(
      'createRequest',
      new AppError('File write failed', 'Zainab has it.', {
        cause,
        tag: 'Zainab',
      }),
    );
    expect(dumpLog(context)).not.toContain('Zainab');
    expect(formatLogEntry('createRequest', logger.entries[0].error)).toMatch(
      /^LendTag createRequest failed: AppError: File write failed\nCaused by Error: ENOSPC\n {4}at .*errorLog\.test\.js/,
    );
  });

  test('receives no copy of the message through the stack', () => {
    logger.logError(
      'saveItem',
      new Error('Bad note "left\n    at Zainab 12\n"'),
    );
    expect(dumpLog(context)).not.toContain('Zainab');
  });

  test('receives a thrown value that is not an Error, and a circular cause', () => {
    const error = new Error('Loop');
    error.cause = error;
    [undefined, 'Busy', { message: 'Code 6' }, error].forEach(value =>
      logger.logError('run', value),
    );
    expect(listLogLines(context)).toEqual([
      'run: undefined',
      'run: Busy',
      'run: Code 6',
      expect.stringMatching(/^run: Loop( <- Loop){4}$/),
    ]);
  });
});

describe('redactMessage', () => {
  test.each([
    [
      `Unexpected token 'Z', "Zainab "O"... is not valid JSON`,
      'Unexpected token ***... is not valid JSON',
    ],
    ['Unterminated string "Zainab Oko', 'Unterminated string ***'],
    [`Unterminated string "Sean O'Brien`, 'Unterminated string ***'],
    ["Property 'atob' doesn't exist", "Property *** doesn't exist"],
    ['The file “Zainab.csv” is locked', 'The file *** is locked'],
    ['Cannot open content://downloads/Zainab.csv', 'Cannot open ***'],
    ['/storage/Zainab Okoro/loans.csv: EACCES', '***: EACCES'],
    [`Bad image ${FAKE_SIGNATURE_PNG}`, 'Bad image ***'],
    ['Fix rejected at 52.5163,-13.3777', 'Fix rejected at ***,***'],
  ])('removes the value from %j', (message, expected) => {
    expect(redactMessage(message, [])).toBe(expected);
  });

  test.each([
    ['Cannot bind zainab', ['zainab'], 'Cannot bind ***'],
    ['Bad tag LAP-0142', ['<td>LAP-0142</td>'], 'Bad tag ***-***'],
    [
      'Too long: cracked scre',
      [{ body: 'Has a cracked screen' }],
      'Too long: *** ***',
    ],
    ['Bad text 田中', ['貸出先は田中さん'], 'Bad text ***'],
  ])('removes the input from %j', (message, input, expected) => {
    expect(redactMessage(message, input)).toBe(expected);
  });

  test('removes every word of any text that a message repeats', () => {
    const wordArbitrary = fc.stringMatching(/^[a-zA-Z0-9éßж田]{1,9}$/);
    fc.assert(
      fc.property(
        fc.array(wordArbitrary, { minLength: 1 }),
        fc.constantFrom(' ', '-', ', ', '\n', '_'),
        (words, separator) => {
          const text = words.join(separator);
          expect(redactMessage(`(${text})`, [{ text }])).not.toMatch(
            /[\p{L}\p{N}]/u,
          );
        },
      ),
      { seed: 17, numRuns: 500 },
    );
  });

  test.each([
    'ENOSPC: no space left on device',
    'SQLite execute failed: disk I/O error',
    "PDF couldn't be converted and can't be retried",
    'UNIQUE constraint failed: items.asset_tag_key',
    'SQLiteBindOrColumnIndexOutOfRangeException',
  ])('keeps %j', message => {
    const html = `<meta content="width=device-width"><p style="white-space: pre; text-align: left">Notes: failed on Monday</p><img src="data:image/png;base64,${FAKE_SIGNATURE_PNG}">`;
    expect(redactMessage(message, [{ html, fileName: 'SH-0001.pdf' }])).toBe(
      message,
    );
  });
});

describe('getUserMessage', () => {
  test.each([
    'SQLite execute failed: database or disk is full (code 13 SQLITE_FULL)',
    'disk I/O error',
    'write failed: ENOSPC (No space left on device)',
  ])('advises free storage for %j', message => {
    expect(getUserMessage(new Error(message))).toMatch(/free storage/);
  });

  test.each([
    new TypeError('undefined is not a function'),
    new Error('FOREIGN KEY constraint failed'),
    new Error('ENOENT: no such file or directory'),
    new TimeoutError('Device call timed out'),
  ])('claims neither a lack of storage nor a rollback for %s', error => {
    expect(getUserMessage(error)).toMatch(/Try again/);
    expect(getUserMessage(error)).not.toMatch(/storage|nothing was changed/);
  });
});
