/** Why a driver's payment is held for the office. The sentence is what is stored, and the app finds its own words by it. */
export const REVIEW_REASONS = {
  excess: 'More than was owed',
  phonedIn: 'The office has already recorded the same amount',
  cancelled: 'The trip was cancelled',
  reassigned: 'The trip was reassigned',
  unpriced: 'The trip had no final fare',
} as const;

export type ReviewReason = keyof typeof REVIEW_REASONS;
