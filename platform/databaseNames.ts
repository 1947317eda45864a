/** AsyncStorage databases. System backups include `records` only. */
export const DATABASE_NAMES = {
  records: 'leeway-records',
  device: 'leeway-device',
  widget: 'leeway-widget',
} as const;
