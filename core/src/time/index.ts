export * from './durations';
export { findRuntimeTimezone, normalizeTimezone } from './timezoneNames';
export * from './wallClock';
