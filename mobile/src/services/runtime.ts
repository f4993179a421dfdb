import { config } from 'zod';

// zod would try `new Function`, which the web app's content policy forbids.
config({ jitless: true });

// partysocket copies each message with this class, which React Native doesn't have.
if (!('MessageEvent' in globalThis))
  Object.assign(globalThis, {
    MessageEvent: class extends Event {
      data: unknown;

      constructor(type: string, { data }: { data: unknown }) {
        super(type);
        this.data = data;
      }
    },
  });
