import { z } from 'zod';
import { id, line, paragraph } from '../core';
import { messageLength, type Message, type Thread } from './records';

export const chatClientFrames = {
  'message.send': z.object({
    threadId: id,
    body: paragraph(messageLength, 1),
    /** Made up by the sender, so that a message sent again is stored once. */
    clientId: line(100).optional(),
  }),
};

export interface ChatServerFrames {
  /** Goes to both sides. To the sender it is the receipt. */
  'message.new': Message;
  'thread.update': Thread;
}
