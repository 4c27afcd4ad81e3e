import { object, string } from 'yup';
import { createTextSchema } from './schemas';
import { MAX_SIGNATURE_LENGTH } from './signatures';

const UNREADABLE_MESSAGE =
  "The signature couldn't be read. Clear it and sign again.";

const pngSchema = string()
  .nullable()
  .default(null)
  .max(MAX_SIGNATURE_LENGTH, UNREADABLE_MESSAGE)
  .matches(/^iVBORw0KGgo[A-Za-z0-9+/]*={0,2}$/, {
    message: UNREADABLE_MESSAGE,
    excludeEmptyString: true,
  });

export const signOffSchema = object({
  approverName: createTextSchema('Approver name').required(
    "Enter the approver's name.",
  ),
  signaturePng: pngSchema.required('A signature is required to approve.'),
  borrowerSignaturePng: pngSchema.min(
    1,
    "That mark isn't a signature. Sign in full, or clear it.",
  ),
});

export const rejectionSchema = object({
  approverName: createTextSchema('The name'),
  rejectionReason: createTextSchema('The reason'),
});
