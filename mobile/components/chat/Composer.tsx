import { MAX_MESSAGE_LENGTH } from '@flower/domain/chat';
import { groupDigits } from '@flower/domain/money';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAttach } from '@/hooks/chat/useAttach';
import type { Conversation } from '@/hooks/chat/useConversation';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useKeys } from '@/hooks/ui/useKeys';
import { setDraft, useChatOutbox } from '@/store/chatOutbox';
import { FILES_ARE_APART } from '@/utils/device/pickPhotos';

export function Composer({
  shopId,
  connected,
  send,
}: Pick<Conversation, 'connected' | 'send'> & { shopId: string }): ReactElement {
  const { t } = useTranslation(['chat', 'capture']);
  const attach = useAttach(send);
  const hasKeyboard = useHasKeyboard();
  const input = useRef<TextInput>(null);
  const draft = useChatOutbox(({ drafts }) => drafts[shopId] ?? '');
  const excess = (text: string): number => text.normalize('NFC').trim().length - MAX_MESSAGE_LENGTH;
  const sendable = (text: string): boolean => connected && text.trim() !== '' && excess(text) <= 0;

  function submit(): void {
    // Read afresh: a syllable may have been committed since the last render.
    const text = useChatOutbox.getState().drafts[shopId] ?? '';
    if (!sendable(text)) return;
    void send({ body: text.trim() });
    setDraft(shopId, '');
  }

  useKeys({ Enter: submit }, () => Boolean(input.current?.isFocused()));

  const tooLong = t('tooLong', { limit: groupDigits(MAX_MESSAGE_LENGTH), excess: groupDigits(excess(draft)) });
  return (
    <View className="gap-2 border-t border-ink/15 px-2 py-2">
      <Notice tone="warning" message={connected ? null : t('disconnected')} />
      <Notice tone="bad" message={excess(draft) > 0 ? tooLong : null} />
      <View className="flex-row items-end gap-1">
        <IconButton icon="image-outline" label={t('attach')} disabled={!connected} onPress={() => attach('library')} />
        {FILES_ARE_APART && draft === '' && (
          <IconButton
            icon="document-outline"
            label={t('capture:files')}
            disabled={!connected}
            onPress={() => attach('files')}
          />
        )}
        <TextField
          ref={input}
          label={t('message')}
          hideLabel
          placeholder={t('placeholder')}
          autoFocus={hasKeyboard}
          multiline
          numberOfLines={Platform.OS === 'web' ? 1 : undefined}
          value={draft}
          onChangeText={(text) => setDraft(shopId, text)}
          className="flex-1"
          inputClassName="max-h-32 web:!py-3 web:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          tone="onBrand"
          label={t('send')}
          disabled={!sendable(draft)}
          onPress={submit}
          className="ml-1 bg-brand"
        />
      </View>
    </View>
  );
}
