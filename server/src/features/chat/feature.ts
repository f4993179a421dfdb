import type { Feature } from '#platform/feature';
import { threadChanged } from './announce';
import { forgetEmptyThreads } from './open-thread';
import { routes } from './routes';
import { sendMessage } from './send-message';

export const chat: Feature = {
  routes,
  jobs: [forgetEmptyThreads],
  frames: [sendMessage],
  signals: [threadChanged],
};
