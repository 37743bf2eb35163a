/** A property is a near miss if its price exceeds the budget by no more than this. */
export const NEAR_MISS_PERCENT = 10;
