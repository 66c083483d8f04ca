import type { DrawnSignature } from '@esign/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './query-client';

const url = '/me/drawn-signature';
const queryKey = ['drawn-signature'];

/** Null when the user has drawn none. It is never stored on the device. */
export function useDrawnSignature() {
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) =>
      (await api.asUser<{ drawn: DrawnSignature | null }>({ url, signal })).drawn
  });
}

/** Null erases it. */
export function useSaveDrawnSignature() {
  return useMutation({
    mutationFn: (data: DrawnSignature | null) =>
      api.asUser(data ? { method: 'PUT', url, data } : { method: 'DELETE', url }),
    onSuccess: (_, drawn) => queryClient.setQueryData(queryKey, drawn)
  });
}
