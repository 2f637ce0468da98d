export const TODAY = '(?:today|tdy|2day)';
export const TONIGHT = '(?:tonight|tonite|2night|2nite)';
export const TOMORROW =
  '(?:tomm?orr?ow|tomm?orr?o|tomor|tomo|tomoz|tmrw?|tmw|tmoro|2morr?ow?|2mrw)';
