export interface NotificationServerFrames {}
