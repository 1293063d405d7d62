import type { Topic } from '@flower/domain/live';
import type { Db } from '../db/database';
import { lockAllShops, lockShops, type LockedShop } from '../db/locks';
import { found } from '../db/results';
import type { Actor } from './actors';
import { defineEvent, type ChangeEvent } from './events';
import type { Services } from './services';
import { stampShops } from './stamps';

/** The transaction of a change. Whatever writes a shop's records asks for this type, which the pool does not have. */
export type Tx = Db & {
  actor: Actor;
  /** Those of the shops named that still exist. Empty when all are locked. */
  shops: LockedShop[];
  /** Runs every reaction to the event within this transaction. Open screens hear of it after the commit. */
  emit: <Payload>(
    event: ChangeEvent<Payload>,
    ...payload: void extends Payload ? [] : [NoInfer<Payload>]
  ) => Promise<void>;
  /** For what may be lost in a crash, such as a socket event. Anything else is a task. */
  afterCommit: (effect: (services: Services) => void) => void;
};

/** Opens each change that names shops, so that what is owed to their records is done before it reads them. */
export const shopsLocked = defineEvent([]);

/** Runs `work` in one transaction that holds these shops' locks, or with `all` keeps every other change out. */
export async function change<Result>(
  services: Services,
  actor: Actor,
  shopIds: string[] | 'all',
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const effects: ((services: Services) => void)[] = [];
  const topics = { shops: new Set<Topic>(), operators: new Set<Topic>(), everyone: new Set<Topic>() };

  const result = await services.db.transaction(async (handle) => {
    const tx: Tx = Object.assign(handle, {
      actor,
      shops: shopIds === 'all' ? await lockAllShops(handle).then(() => []) : await lockShops(handle, shopIds),
      afterCommit: (effect) => void effects.push(effect),
      emit: async (event, ...[payload]) => {
        for (const topic of event.topics) topics[event.audience].add(topic);
        for (const reaction of services.reactions) if (reaction.event === event) await reaction.react(tx, payload);
      },
    } satisfies Omit<Tx, keyof Db>);
    if (tx.shops.length > 0) await tx.emit(shopsLocked);
    const done = await work(tx);
    if (Object.values(topics).some((told) => told.has('invoices'))) await stampShops(tx, shopIds);
    return done;
  });

  for (const effect of effects) effect(services);
  services.live.changed(shopIds === 'all' ? 'everyone' : shopIds, [...topics.shops]);
  services.live.changed([], [...topics.operators]);
  services.live.changed('everyone', [...topics.everyone]);
  return result;
}

/** One of the change's shops, or a 404 if it is gone or was never locked. */
export function lockedShop(tx: Tx, shopId: string): LockedShop {
  return found(tx.shops.find(({ id }) => id === shopId));
}
