import { privacyApi } from '@ambufleet/core/api/privacy';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api';
import { refreshReads } from './hooks';

/** Anonymises all that is past retention, a batch a call, so that dispatch is never held up. */
export function useAnonymiseAll() {
  const client = useQueryClient();
  const [doneSoFar, setDoneSoFar] = useState(0);
  const mutation = useMutation({
    async mutationFn(endedBefore: string) {
      let total = 0;
      for (;;) {
        setDoneSoFar(total);
        const { anonymised } = await api(privacyApi.anonymise, { body: { endedBefore } });
        if (anonymised === 0) return total;
        total += anonymised;
      }
    },
    onSettled: () => refreshReads(client),
  });
  return { ...mutation, doneSoFar };
}
