import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { type Amend, Intention, type Write } from '@/api/intention';
import { isRefusal } from '@/api/refusal';
import { rereadTopics } from '@/services/rereads';

interface WriteOptions<Input, Reply> {
  /** Where in the cache the reply belongs, so that the screen shows it at once. */
  replyKey?(reply: Reply): QueryKey;
  amend?: Amend<Input, Reply>;
  /** For a switch or a mark, which outlives its taps and sets a state: each tap is an intention of its own. */
  perTap?: boolean;
}

/** Call it in the sheet that sends the write: all tries until one succeeds are one intention, with one key. */
export function useWrite<Input, Reply>(
  write: Write<Input, Reply>,
  { replyKey, amend, perTap }: NoInfer<WriteOptions<Input, Reply>> = {},
): UseMutationResult<Reply, Error, Input> {
  const queryClient = useQueryClient();
  const intention = useRef<Intention<Input, Reply>>(undefined);
  return useMutation({
    mutationFn(input: Input) {
      if (perTap || !intention.current) intention.current = new Intention();
      return intention.current.try(input, write, amend);
    },
    onSuccess(reply) {
      intention.current = undefined;
      if (!replyKey) return;
      // A read that began before the write would put the old record back.
      void queryClient.cancelQueries({ queryKey: replyKey(reply), exact: true });
      queryClient.setQueryData(replyKey(reply), reply);
    },
    onSettled(_reply, error) {
      // Any other refusal may mean that the screen is out of date.
      if (!isRefusal(error, 'invalid', 'step_up_required')) rereadTopics();
    },
  });
}
