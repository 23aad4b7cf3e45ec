import type { Socket } from 'socket.io';
import type { z } from 'zod';

import type { Caller } from '../auth/session.service.js';
import type { Dependencies } from '../dependencies.js';
import { toApiError } from '../http/error-handler.js';
import { parseInput } from '../http/parse-input.js';
import { announceTyping, markChatRead } from './chat-activity.service.js';
import {
  readStateSchema,
  sendMessageSchema,
  typingSchema,
  type Acknowledgement,
} from './chat-event.schemas.js';
import type { MessageView } from './message.schemas.js';
import { sendMessage } from './send-message.service.js';

type Acknowledge = (acknowledgement: Acknowledgement) => void;

/** Handles one socket's events one at a time, so its messages are stored in the order sent. */
export function registerChatHandlers(
  dependencies: Dependencies,
  socket: Socket,
  { userId }: Caller
): void {
  let previousEvent = Promise.resolve();

  function registerHandler<Input>(
    eventName: string,
    schema: z.ZodType<Input>,
    handle: (input: Input) => Promise<MessageView | void>
  ): void {
    socket.on(eventName, (payload: unknown, acknowledge: unknown) => {
      previousEvent = previousEvent.then(async () => {
        const acknowledgement = await runHandler(dependencies, () =>
          handle(parseInput(schema, payload, 'payload'))
        );
        if (typeof acknowledge === 'function') {
          (acknowledge as Acknowledge)(acknowledgement);
        }
      });
    });
  }

  registerHandler('message:send', sendMessageSchema, input =>
    sendMessage(dependencies, userId, input)
  );
  registerHandler('chat:read', readStateSchema, input => markChatRead(dependencies, userId, input));
  registerHandler('typing', typingSchema, input =>
    announceTyping(dependencies, userId, input.chatId)
  );
}

async function runHandler(
  { logger }: Dependencies,
  handle: () => Promise<MessageView | void>
): Promise<Acknowledgement> {
  try {
    const message = await handle();
    return message ? { status: 'ok', message } : { status: 'ok' };
  } catch (error) {
    const { status, code, message } = toApiError(error, logger);
    return { status: status < 500 ? 'rejected' : 'failed', error: { code, message } };
  }
}
