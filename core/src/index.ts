export * from './escalation';
export * from './quickAdd';
export * from './recurrence';
export * from './schemas';
export * from './tasks';
export * from './time';
