export { NUDGES_PER_HALVING } from './nudges';
export {
  findNextAlert,
  getEscalationStep,
  listOccurrenceAlerts,
  type OccurrenceAlert,
} from './occurrenceAlerts';
export type { TimezoneChange } from './occurrences';
export * from './planAlerts';
export { getDeferredTime, type EscalationContext } from './quietHours';
export type { EscalationFields } from './timeline';
