import { boolean, number, object, string } from 'yup';
import {
  MAX_ASSET_TAG_LENGTH,
  MAX_LOAN_DAYS,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../config/limits';
import { formatNumber } from '../utils/text';
import { AppError } from './AppError';
import { CONDITION_LABELS } from './conditions';
import { isCalendarDate } from './dueDates';
import { ITEM_FIELD_LABELS } from './itemFields';
import { trimCode } from './textKeys';

// The iOS bridge truncates a string at NUL. U+FFFD, which a lone surrogate also
// becomes in UTF-8, would get an export refused on import.
const UNSTORABLE_CHARACTER = /[\0\ufffd\p{Cs}]/u;

function findTextProblem(text, maxLength) {
  // Limits count code points; `length` counts UTF-16 units and is never lower.
  if (text.length > maxLength && [...text].length > maxLength) {
    return `can be at most ${formatNumber(maxLength)} characters.`;
  }
  return UNSTORABLE_CHARACTER.test(text)
    ? "has a damaged character that can't be saved. Type it again."
    : null;
}

/** Trimmed text with LF line endings; a missing value becomes the empty string. */
export function createTextSchema(label, maxLength = MAX_TEXT_LENGTH) {
  return string()
    .default('')
    .transform(value => (value ?? '').trim().replace(/\r\n?/g, '\n'))
    .test('text', (value, { createError }) => {
      const problem = findTextProblem(value, maxLength);
      return !problem || createError({ message: `${label} ${problem}` });
    });
}

export const itemSchema = object({
  name: createTextSchema(ITEM_FIELD_LABELS.name, MAX_NAME_LENGTH).required(
    'Name is required.',
  ),
  assetTag: createTextSchema(ITEM_FIELD_LABELS.assetTag, MAX_ASSET_TAG_LENGTH)
    .transform(trimCode)
    .required('Asset tag is required.'),
  category: createTextSchema(ITEM_FIELD_LABELS.category),
  homeLocation: createTextSchema(ITEM_FIELD_LABELS.homeLocation),
  serial: createTextSchema(ITEM_FIELD_LABELS.serial),
  notes: createTextSchema(ITEM_FIELD_LABELS.notes, MAX_LONG_TEXT_LENGTH),
});

export const ITEM_FIELDS = Object.keys(itemSchema.fields);

/** Validation needs `context.today`. */
export const dueDateSchema = object({
  dueDate: string()
    .required('Choose a due date.')
    .test(
      'due-date',
      'Choose today or a later date as the due date.',
      (value, { options }) =>
        isCalendarDate(value) && value >= options.context.today,
    ),
});

export const locationSchema = object({
  locationText: createTextSchema('Location'),
});

export const borrowerSchema = object({
  borrower: createTextSchema('Borrower').required('Enter the borrower.'),
});

export const checkoutSchema = borrowerSchema
  .shape({
    purpose: createTextSchema('Purpose', MAX_LONG_TEXT_LENGTH),
  })
  .concat(dueDateSchema)
  .concat(locationSchema);

export const returnNoteSchema = object({
  note: createTextSchema('Note', MAX_LONG_TEXT_LENGTH),
});

export const conditionSchema = returnNoteSchema.shape({
  condition: string().required().oneOf(Object.keys(CONDITION_LABELS)),
});

function createIntegerSchema(minimum, maximum, message) {
  return number()
    .typeError(message)
    .integer(message)
    .min(minimum, message)
    .max(maximum, message);
}

export const settingsSchema = object({
  defaultLoanDays: createIntegerSchema(
    1,
    MAX_LOAN_DAYS,
    `Enter a whole number of days from 1 to ${MAX_LOAN_DAYS}.`,
  ).default(7),
  reminderHour: createIntegerSchema(0, 23, 'Choose a whole hour.').default(9),
  haptics: boolean().default(true),
});

/** Returns the cast `values`, or throws an AppError that names the field. */
export function parseValues(schema, values, context) {
  try {
    return schema.validateSync(values, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    if (error.name !== 'ValidationError') {
      throw error;
    }
    const [{ path, type }] = error.inner;
    throw new AppError(
      `Validation failed: field=${path} rule=${type}`,
      [...new Set(error.errors)].join(' '),
      { field: path },
    );
  }
}

/** The message for invalid `values`, or undefined. */
export function findValidationMessage(schema, values) {
  try {
    parseValues(schema, values);
    return undefined;
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    return error.userMessage;
  }
}
