import type { Topic } from '@flower/domain/live';
import type { Tx } from './change';

/** Something that a change reports, so that the code which made it need not know what follows from it. */
export interface ChangeEvent<Payload = void> {
  /** What open screens fetch again. */
  topics: readonly Topic[];
  /** Whose screens: the operators' and the locked shops', the operators' alone, or everyone's. */
  audience: 'shops' | 'operators' | 'everyone';
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export interface Reaction {
  event: ChangeEvent<unknown>;
  react: (tx: Tx, payload: unknown) => Promise<unknown>;
}

export function defineEvent<Payload = void>(
  topics: readonly Topic[],
  audience: ChangeEvent['audience'] = 'shops',
): ChangeEvent<Payload> {
  return { topics, audience };
}

/** What a feature does about an event. It runs inside the change, and so stands or falls with it. */
export function on<Payload>(
  event: ChangeEvent<Payload>,
  react: (tx: Tx, payload: Payload) => Promise<unknown>,
): Reaction {
  return { event, react: react as Reaction['react'] };
}
