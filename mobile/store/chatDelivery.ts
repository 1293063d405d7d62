import type { Acknowledgement, ChatMessage } from '@flower/domain/chat';
import { MESSAGE_SEND } from '@flower/domain/live';
import { updateUnsent, type Unsent } from './chatOutbox';
import { useSession } from './session';
import { ApiError, DeviceError, isUnreachable } from '@/utils/api/errors';
import { uploadPhoto } from '@/utils/api/client';
import { socket } from '@/store/live/socket';
import { byteSize } from '@/utils/device/fileBytes';
import type { LocalFile } from '@/utils/device/fileTypes';
import { i18n } from '@/utils/format/i18n';

const ACKNOWLEDGE_WITHIN_MS = 8000;

async function uploadKept(photo: LocalFile, token: string | null): Promise<string> {
  if (!(await byteSize(photo.uri).catch(() => 0))) throw new DeviceError(i18n.t('photoGone', { ns: 'chat' }));
  return uploadPhoto(photo, { token });
}

async function transmit({ id, shopId, body, receiptId, photo, ...message }: Unsent): Promise<ChatMessage | undefined> {
  const { token } = useSession.getState();
  const attachmentUrl = message.attachmentUrl ?? (photo && (await uploadKept(photo, token)));
  if (attachmentUrl) updateUnsent(id, { attachmentUrl });
  // Socket.IO would hold it for the next connection, which may be another account's.
  if (!socket.connected || token !== useSession.getState().token) return undefined;
  const reply: Acknowledgement<{ message: ChatMessage }> = await socket
    .timeout(ACKNOWLEDGE_WITHIN_MS)
    .emitWithAck(MESSAGE_SEND, { id, shopId, body, attachmentUrl, receiptId });
  if (reply.ok) return reply.message;
  if (reply.error.code === 'photo_missing') updateUnsent(id, { attachmentUrl: undefined });
  throw new ApiError(reply.error, 0);
}

/** Sends a message of the outbox, always under the same id. Resolves to it as stored, or leaves it for "Retry". */
export async function deliver(message: Unsent): Promise<ChatMessage | undefined> {
  updateUnsent(message.id, { sending: true, refusal: undefined });
  const stored = await transmit(message).catch((error: unknown) => {
    const isWorded = error instanceof DeviceError || (error instanceof ApiError && !isUnreachable(error));
    if (isWorded) updateUnsent(message.id, { refusal: error.message });
    return undefined;
  });
  if (!stored) updateUnsent(message.id, { sending: false });
  return stored;
}
