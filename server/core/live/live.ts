import { DATA_CHANGED, type Topic } from '@flower/domain/live';
import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import type { Caller } from '../actors';
import type { Services } from '../services';
import { bearerToken, findCaller } from '../sessions';
import { paced } from './pacing';

/** Adds a feature's listeners to a signed-in socket. */
export type SocketEvents = (socket: Socket, caller: Caller, services: Services) => void;

/** Operators hear of every shop's changes, and a month's close makes thousands. */
const OPERATORS_PACE_MS = 500;

export const OPERATORS_ROOM = 'operators';
export const shopRoom = (shopId: string): string => `shop:${shopId}`;
const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

export function socketToken({ handshake: { auth, headers } }: Socket): string | undefined {
  return typeof auth.token === 'string' ? auth.token : bearerToken(headers.authorization);
}

export interface Live {
  io: Server;
  /** Tells the operators and these shops to refetch. A change does so for its events. */
  changed: (shopIds: string[] | 'everyone', topics: readonly Topic[]) => void;
  /** Lets an owner's open sockets hear of the shop that she has just made. */
  joinShop: (userId: string, shopId: string) => void;
  closeSession: (tokenHash: string) => void;
  closeUser: (userId: string) => void;
}

export function createLive(http: HttpServer, getServices: () => Services, events: SocketEvents[]): Live {
  // The app goes straight to a WebSocket. Other clients begin by polling, which across servers needs sticky sessions.
  const io = new Server(http, { serveClient: false, maxHttpBufferSize: 100_000 });

  io.use((socket, next) => {
    findCaller(getServices().db, socketToken(socket)).then(
      (caller) => {
        socket.data = caller;
        next(caller ? undefined : new Error('unauthorized'));
      },
      () => next(new Error('unavailable')),
    );
  });

  io.on('connection', (socket) => {
    const caller: Caller = socket.data;
    void socket.join([userRoom(caller.userId), sessionRoom(caller.tokenHash)]);
    if (caller.role === 'operator') void socket.join(OPERATORS_ROOM);
    if (caller.shopId) void socket.join(shopRoom(caller.shopId));
    for (const listen of events) listen(socket, caller, getServices());
  });

  const tellOperators = paced(OPERATORS_PACE_MS, (topics) => io.to(OPERATORS_ROOM).emit(DATA_CHANGED, { topics }));

  return {
    io,
    changed: (shopIds, topics) => {
      if (topics.length === 0) return;
      if (shopIds === 'everyone') return void io.emit(DATA_CHANGED, { topics });
      tellOperators(topics);
      if (shopIds.length > 0) io.to(shopIds.map(shopRoom)).emit(DATA_CHANGED, { topics });
    },
    joinShop: (userId, shopId) => io.in(userRoom(userId)).socketsJoin(shopRoom(shopId)),
    closeSession: (tokenHash) => io.in(sessionRoom(tokenHash)).disconnectSockets(true),
    closeUser: (userId) => io.in(userRoom(userId)).disconnectSockets(true),
  };
}
