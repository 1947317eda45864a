import { z } from 'zod';
import { activityStateSchema } from './activityState';
import { detectionStateSchema } from './detectionState';
import { importsStateSchema } from './importsState';
import { installationStateSchema } from './installationState';
import { notificationsStateSchema } from './notificationsState';
import { settingsStateSchema } from './settingsState';
import { syncStateSchema } from './syncState';
import { widgetStateSchema } from './widgetState';

/** Persistent state that never syncs. Each slice is one stored document. */
export const localStateSchema = z.object({
  settings: settingsStateSchema.prefault({}),
  installation: installationStateSchema.prefault({}),
  activity: activityStateSchema.prefault({}),
  notifications: notificationsStateSchema.prefault({}),
  widget: widgetStateSchema.prefault({}),
  detection: detectionStateSchema.prefault({}),
  sync: syncStateSchema.prefault({}),
  imports: importsStateSchema.prefault({}),
});

export type LocalState = z.infer<typeof localStateSchema>;
export type SliceName = keyof LocalState;

export const SLICE_NAMES = localStateSchema.keyof().options;
