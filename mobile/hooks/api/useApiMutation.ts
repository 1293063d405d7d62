import type { Topic } from '@flower/domain/live';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { refreshTopics } from '@/store/live/queryClient';
import { isSameData } from '@/utils/api/isSameData';

export type ApiMutation<Input = void, Reply = unknown> = UseMutationResult<Reply, Error, Input>;

/**
 * A write. Whether it succeeds or is refused, `topics` are refetched, so the screen shows what is now true. Asked for
 * again with the same input while it runs, it sends nothing more and gives the same outcome.
 */
export function useApiMutation<Input = void, Reply = unknown>(
  write: (input: Input) => Promise<Reply>,
  topics: readonly Topic[] = [],
): ApiMutation<Input, Reply> {
  const running = useRef<{ input: Input; reply: Promise<Reply> }>(undefined);

  function writeOnce(input: Input): Promise<Reply> {
    if (running.current && isSameData(running.current.input, input)) return running.current.reply;
    const reply = write(input).finally(() => {
      if (running.current?.reply === reply) running.current = undefined;
    });
    running.current = { input, reply };
    return reply;
  }

  return useMutation({ mutationFn: writeOnce, onSettled: () => void refreshTopics(topics) });
}
