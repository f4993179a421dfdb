import { defineEvent, type AnyEvent } from '../../define-event';
import { applicationEvents } from '../applications';

/** A cancellation or a time change, said once more in its own words. */
export const changeUnseen = defineEvent<{ name: string; notice: unknown }>({
  name: 'change_unseen',
  kind: 'reminder',
  topic: 'schedule',
  priority: 'critical',
  resources: [],
  compose: ({ name, notice }, reader) => {
    const original = Object.values<AnyEvent>(applicationEvents).find(
      (event) => event.name === name,
    );
    if (!original) throw new Error(`No notice is named ${name}`);
    const message = original.compose(notice as never, reader);
    const again = (text: string): string =>
      reader.t('reminders.unseen.again', { text });
    return {
      ...message,
      title: again(message.title),
      subject: again(message.subject ?? message.title),
      reason: reader.t('reminders.unseen.reason'),
    };
  },
});
