import {
  checkoutSchema,
  dueDateSchema,
  parseValues,
} from '../../domain/schemas';
import { getToday } from './time';

export function parseCheckoutDetails(context, values) {
  return parseValues(checkoutSchema, values, { today: getToday(context) });
}

export function parseDueDate(context, dueDate) {
  return parseValues(dueDateSchema, { dueDate }, { today: getToday(context) })
    .dueDate;
}
