import { toIsoDate } from '../catalog/dates';

/** Returns the local calendar day as an ISO date. The rules in catalog/ take it as a parameter. */
export function getToday() {
  return toIsoDate(new Date());
}
