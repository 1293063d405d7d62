import { MESSAGE_SEND, type Acknowledgement, type ChatMessage } from '@flower/domain/chat';
import { updateUnsent, type Unsent } from './chatOutbox';
import { useSession } from './session';
import { ApiError, isUnreachable } from '@/utils/api/errors';
import { uploadPhoto } from '@/utils/api/client';
import { socket } from '@/store/live/socket';

const ACKNOWLEDGE_WITHIN_MS = 8000;

async function transmit({ id, shopId, body, photo, ...message }: Unsent): Promise<ChatMessage | undefined> {
  const { token } = useSession.getState();
  const attachmentUrl = message.attachmentUrl ?? (photo && (await uploadPhoto(photo, { token })));
  if (attachmentUrl) updateUnsent(id, { attachmentUrl });
  // Socket.IO would hold it for the next connection, which may be another account's.
  if (!socket.connected || token !== useSession.getState().token) return undefined;
  const reply: Acknowledgement<{ message: ChatMessage }> = await socket
    .timeout(ACKNOWLEDGE_WITHIN_MS)
    .emitWithAck(MESSAGE_SEND, { id, shopId, body, attachmentUrl });
  if (reply.ok) return reply.message;
  if (reply.error.code === 'photo_missing') updateUnsent(id, { attachmentUrl: undefined });
  throw new ApiError(reply.error, 0);
}

/** Sends a message of the outbox, always under the same id. Resolves to it as stored, or leaves it for "Retry". */
export async function deliver(message: Unsent): Promise<ChatMessage | undefined> {
  updateUnsent(message.id, { sending: true, refusal: undefined });
  const stored = await transmit(message).catch((error: unknown) => {
    if (error instanceof ApiError && !isUnreachable(error)) updateUnsent(message.id, { refusal: error.message });
    return undefined;
  });
  if (!stored) updateUnsent(message.id, { sending: false });
  return stored;
}
