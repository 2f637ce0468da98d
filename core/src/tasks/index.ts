export {
  advanceTask,
  advanceTasks,
  createSuccessor,
  getMissedDeadlineMs,
  getSuccessorId,
  isActiveTask,
  MIN_OCCURRENCE_DURATION_MS,
} from './advanceTask';
export * from './applyTaskMutation';
export * from './applyTaskMutations';
export * from './lastWriteWins';
export * from './retention';
export { createOwnOrigin, type TaskOrigin } from './seriesMutations';
export { getEditedSchedule } from './updateMutation';
