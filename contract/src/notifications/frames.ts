import type { Resource } from '../core';
import type { Notification } from './inbox';

export interface NotificationServerFrames {
  'notification.new': Notification & {
    /** False where a push would not interrupt either: switched off, quiet hours, digest or a burst. */
    banner: boolean;
    /** What open screens should refetch. */
    resources: readonly Resource[];
  };
}
