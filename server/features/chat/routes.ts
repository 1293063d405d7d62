import { pageSchema } from '@flower/domain/api';
import { messageQuerySchema, messageSchema, threadQuerySchema, threadSchema, unreadSchema } from '@flower/domain/chat';
import type { Routes } from '../../core/http/api';
import { listMessages } from './messages';
import { countUnread, listThreads } from './threads';

export const chatRoutes: Routes = (api, { db }) => {
  api.get(
    '/messages',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Chat history, newest first',
        querystring: messageQuerySchema,
        response: { 200: pageSchema(messageSchema) },
      },
    },
    ({ caller, query }) => listMessages(db, caller, query),
  );

  api.get(
    '/messages/unread',
    {
      config: { access: 'signedIn' },
      schema: { summary: "How many messages the caller's side has not read", response: { 200: unreadSchema } },
    },
    ({ caller }) => countUnread(db, caller),
  );

  api.get(
    '/threads',
    {
      config: { access: 'operator' },
      schema: {
        summary: "Shops' threads, by latest message, or with the unread ones first",
        querystring: threadQuerySchema,
        response: { 200: pageSchema(threadSchema) },
      },
    },
    ({ query }) => listThreads(db, query),
  );
};
