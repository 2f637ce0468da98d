/** A space also separates items, because `splitWords` drops commas. */
export const LIST_SEPARATOR = '(?: (?:and|&|\\+|/) |[ /])';
export const RANGE_SEPARATOR = '(?: ?- ?| (?:to|through|thru|till?|until) )';
