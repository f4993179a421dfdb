export const chatClientFrames = {};
export interface ChatServerFrames {}
