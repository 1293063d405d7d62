import type { ErrorBody } from '@flower/domain/api';
import { newMessageSchema, readMarkSchema, type Acknowledgement } from '@flower/domain/chat';
import { MESSAGE_READ, MESSAGE_SEND } from '@flower/domain/live';
import { Refusal } from '@flower/domain/problems';
import { z } from 'zod';
import type { Caller } from '../../core/actors';
import { invalidBody, languageOf, refusalBody } from '../../core/http/errors';
import { socketToken, type SocketEvents } from '../../core/live/live';
import { findCaller } from '../../core/sessions';
import { countAttempt } from '../../core/throttle';
import { outageCode } from '../../outage';
import { sendMessage } from './messages';
import { markRead } from './threads';

/** For each account, in the throttle's quarter of an hour. */
export const MAX_CHAT_EVENTS = 3000;
/** For each socket. Past it an event is refused at once, so that a flood cannot pile up in memory. */
const MAX_WAITING_EVENTS = 200;

export const chatEvents: SocketEvents = (socket, _caller, services) => {
  const language = languageOf(socket.handshake);
  let turn: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  /** Runs a socket's events one at a time, so that messages are stored in the order sent. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    if (waiting >= MAX_WAITING_EVENTS) return Promise.reject(new Refusal('too_often'));
    waiting++;
    const result = turn.then(work).finally(() => waiting--);
    turn = result.catch(() => undefined);
    return result;
  }

  /** Looked up for each event: since the handshake the token may have ended, or the shop have been made. */
  async function currentCaller(): Promise<Caller> {
    const caller = await findCaller(services.db, socketToken(socket));
    if (!caller) throw new Refusal('unauthorized');
    await countAttempt(services.db, `chat:${caller.userId}`, MAX_CHAT_EVENTS);
    return caller;
  }

  function describe(error: unknown): ErrorBody {
    if (error instanceof z.ZodError) {
      const issues = error.issues.map(({ path, code, message }) => ({ path: path.join('.'), type: code, message }));
      return invalidBody(issues, language);
    }
    if (error instanceof Refusal) return refusalBody(error, language);
    services.log.error({ err: error }, 'chat event failed');
    return refusalBody(new Refusal(outageCode(error) ?? 'server_error'), language);
  }

  function answer<Input>(
    event: string,
    schema: z.ZodType<Input>,
    handle: (caller: Caller, input: Input) => Promise<object | void>,
  ): void {
    socket.on(event, async (...args: unknown[]) => {
      const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as (reply: unknown) => void) : undefined;
      const reply = await inTurn(async () => handle(await currentCaller(), schema.parse(args[0] ?? {}))).then(
        (result): Acknowledgement<object> => ({ ...result, ok: true }),
        (error): Acknowledgement<object> => ({ ok: false, error: describe(error) }),
      );
      acknowledge?.(reply);
      if (!reply.ok && reply.error.code === 'unauthorized') socket.disconnect(true);
    });
  }

  answer(MESSAGE_SEND, newMessageSchema, async (caller, input) => ({
    message: await sendMessage(services, caller, input),
  }));
  answer(MESSAGE_READ, readMarkSchema, (caller, mark) => markRead(services, caller, mark));
};
