import type { CallOptions } from '@ambufleet/core/api/client';
import type { Answer, Endpoint, Sent } from '@ambufleet/core/api/endpoint';
import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import { SECOND } from '@ambufleet/core/time';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useContext, useRef } from 'react';
import { PageContext } from '../../navigation/pageContext';
import { api } from '../api';

export const POLL = 5 * SECOND;
/** For the fleet and open bookings: a 5 s poll plus latency would miss a 5 s promise. */
export const FAST_POLL = 2 * SECOND;

/** Every successful write refreshes the reads whose key starts with this. */
export const READS = 'reads';

interface ReadOptions<Data> {
  /** Milliseconds between reads, while the page is in front. */
  poll?: number | ((data: Data | undefined) => number);
  enabled?: boolean;
  /** Keeps the last answer on screen while a changed input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  /** With 0, an old answer is never shown again when its input comes back. */
  gcTime?: number;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
type ItemOf<E extends Endpoint> = Answer<E> extends Page<infer Item> ? Item : never;
export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

/** `api` for code that is generic in the endpoint, where the compiler cannot tell whether input is optional. */
const call = api as <E extends Endpoint>(endpoint: E, input: Sent<E> & CallOptions) => Promise<Answer<E>>;

export function readKey<E extends Endpoint>(endpoint: E, input: Sent<E>) {
  return [READS, endpoint.path, input] as const;
}

export function refreshReads(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [READS] });
}

function useReadSettings<Data>({ poll, enabled, keepPrevious, staleTime, gcTime }: ReadOptions<Data>) {
  const { focused } = useContext(PageContext);
  return {
    enabled,
    subscribed: focused,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(staleTime !== undefined && { staleTime }),
    ...(gcTime !== undefined && { gcTime }),
    refetchInterval: ({ state }: { state: { data?: unknown; error: Error | null } }) =>
      // A read that failed keeps trying, so that the offline notice clears by itself.
      typeof poll === 'function'
        ? poll(state.data as Data | undefined)
        : (poll ?? (state.error ? POLL : false)),
  };
}

export function useRead<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  options: ReadOptions<Answer<E>> = {},
): UseQueryResult<Answer<E>> {
  return useQuery<Answer<E>>({
    queryKey: readKey(endpoint, input),
    queryFn: ({ signal }) => call(endpoint, { ...(input as Sent<E> & object), signal }),
    ...(useReadSettings(options) as object),
  });
}

function readPage<E extends Endpoint>(endpoint: E, input: Sent<E>, paging: object, signal: AbortSignal) {
  const { query } = input as { query?: object };
  return call(endpoint, {
    ...(input as Sent<E> & object),
    query: { ...query, ...paging },
    signal,
  }) as Promise<Page<ItemOf<E>>>;
}

function itemsOfPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A list read a page at a time. `data` holds the items so far. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  options: ReadOptions<{ pages: unknown[] }> = {},
): Pages<ItemOf<E>> {
  return useInfiniteQuery({
    queryKey: [...readKey(endpoint, input), 'pages'],
    queryFn: ({ pageParam, signal }) => readPage(endpoint, input, { cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOfPages<ItemOf<E>>,
    ...useReadSettings({ keepPrevious: true, ...options }),
  });
}

/** Every item of a short paged list, such as the choices of a drop-down. */
export function useAll<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  options: ReadOptions<ItemOf<E>[]> = {},
): UseQueryResult<ItemOf<E>[]> {
  return useQuery({
    queryKey: [...readKey(endpoint, input), 'all'],
    async queryFn({ signal }) {
      const items: ItemOf<E>[] = [];
      let cursor: string | undefined;
      do {
        const page = await readPage(endpoint, input, { cursor, limit: MAX_PAGE_SIZE }, signal);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
    ...useReadSettings(options),
  });
}

interface WriteOptions<Data> {
  onSuccess?: (answer: Data) => void;
  /** Pass `toastError` where no form shows the failure. */
  onError?: (error: Error) => void;
}

/** A write. Sending the same input again after a failure reuses its idempotency key, so it happens once. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onError }: WriteOptions<Answer<E>> = {},
): UseMutationResult<Answer<E>, Error, Sent<E> & CallOptions> {
  const client = useQueryClient();
  const attempt = useRef<{ input: string; key: string } | null>(null);
  return useMutation({
    mutationFn(input) {
      const text = JSON.stringify(input);
      if (attempt.current?.input !== text) attempt.current = { input: text, key: randomUUID() };
      return call(endpoint, { idempotencyKey: attempt.current.key, ...input });
    },
    onSuccess(answer) {
      attempt.current = null;
      onSuccess?.(answer);
    },
    onError: (error) => onError?.(error),
    // A refusal often means that someone else changed the record, so it refreshes too.
    onSettled: () => void refreshReads(client),
  });
}
