import type { Topic } from '@flower/domain/live';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { refreshTopics } from '@/store/live/queryClient';

export type ApiMutation<Input = void, Reply = unknown> = UseMutationResult<Reply, Error, Input>;

/** A write. Whether it succeeds or is refused, `topics` are refetched, so the screen shows what is now true. */
export function useApiMutation<Input = void, Reply = unknown>(
  write: (input: Input) => Promise<Reply>,
  topics: readonly Topic[] = [],
): ApiMutation<Input, Reply> {
  return useMutation({ mutationFn: (input: Input) => write(input), onSettled: () => void refreshTopics(topics) });
}
