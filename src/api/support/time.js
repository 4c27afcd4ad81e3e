import { toCalendarDate } from '../../domain/dueDates';

export function getToday({ services }) {
  return toCalendarDate(services.clock.getTime());
}

export function getTimestamp({ services }) {
  return new Date(services.clock.getTime()).toISOString();
}
