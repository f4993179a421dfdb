export interface PushMessage {
  title: string;
  body: string;
  /** The `data` that the server handed to the push gateway. */
  data: Record<string, unknown>;
  /** True when the system showed it and the user tapped it. */
  opened?: boolean;
}

/** How pushes reach this device. The entry point hands one to `startApp`. */
export interface PushChannel {
  /** Asks for permission, and gives the device's token, or null if refused. */
  register: () => Promise<string | null>;
  /** Returns a function that stops listening. */
  onReceive: (handler: (message: PushMessage) => void) => () => void;
}
