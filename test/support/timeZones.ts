/** Both hemispheres, both sides of UTC, and a half-hour offset. */
export const TIME_ZONE_IDS = [
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];
