import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/api/refusal';

interface WriteOptions<Input, Reply> {
  write(input: Input): Promise<Reply>;
  /** The query key at which the reply belongs, so that the screen shows it at once. */
  replyKey?(reply: Reply): QueryKey;
  /** Narrows what is reread afterwards. By default everything is, since a write shows in lists, counts and History. */
  refreshes?: QueryKey[];
}

export function useWrite<Input = void, Reply = unknown>({
  write,
  replyKey,
  refreshes = [[]],
}: WriteOptions<Input, Reply>): UseMutationResult<Reply, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess(reply) {
      if (replyKey) queryClient.setQueryData(replyKey(reply), reply);
    },
    onSettled(_reply, error) {
      // Any other refusal may mean that the screen is out of date.
      if (isRefusal(error, 'invalid', 'step_up_required')) return;
      for (const queryKey of refreshes) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
