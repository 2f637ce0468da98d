export * from './durations';
export { normalizeTimezone } from './timezoneNames';
export * from './wallClock';
