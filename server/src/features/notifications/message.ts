import type { Format } from '@mendshift/contract/format';
import type { Notification } from '@mendshift/contract/notifications';
import type { TFunction } from 'i18next';

/** Words and dates as one reader wants them. */
export interface Reader {
  t: TFunction;
  format: Format;
}

/** A posting or one working day, as an email shows it. */
export interface Card {
  title: string;
  when: string[];
  where: string[];
  pay: string;
}

export interface Invitation {
  /** The same for the life of a booking. */
  uid: string;
  sequence: number;
  method: 'REQUEST' | 'CANCEL';
  summary: string;
  location: string;
  description?: string;
  /** The facility's. */
  timeZone: string;
  /** All the days that her calendar should now hold or, when cancelling, that it held. ISO instants, in order. */
  days: { start: string; end: string }[];
}

/** All that is said of an event. Texts are plain, and links are addresses of screens. */
export interface Message extends Pick<
  Notification,
  'title' | 'body' | 'link' | 'icon' | 'tone'
> {
  /** A whole sentence: "You get this because you accepted this shift." */
  reason: string;
  changes?: Notification['changes'];
  /** A second link on the inbox row. */
  action?: { label: string; link: string };

  // The rest is for the email alone.
  /** With the useful facts. Without one, the title and the body. */
  subject?: string;
  /** Without one, the title. */
  heading?: string;
  /** Under the heading. With neither this nor a card, the body. */
  intro?: string;
  card?: Card;
  /** Those with no text are left out. */
  sections?: { heading?: string; text: string | null }[];
  list?: {
    heading?: string;
    items: { title: string; body: string; link: string }[];
  };
  /** The first is the main one. Without any, one that opens `link`. */
  buttons?: { label: string; link: string }[];
  footnote?: string;
  invitation?: Invitation;
}
