import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

/**
 * @typedef {object} ApiQueryOptions Also takes TanStack Query's options.
 * @property {string} resource The first part of the query key; see sync/invalidation.js.
 * @property {(params: object) => Promise<unknown>} request
 * @property {object} [params] The second part of the query key.
 * @property {'always' | 'recent'} [persistence] Opts in to the offline cache, which is not encrypted.
 */

/** @param {ApiQueryOptions} options */
export const useApiQuery = ({ resource, request, params = {}, persistence, ...options }) =>
    useQuery({
        queryKey: [resource, params],
        queryFn: () => request(params),
        meta: { persistence },
        ...options,
    });

/** A query about one member. Without `memberId` it is the signed-in member's, and is always kept offline. */
export const useMemberQuery = ({ memberId, ...options }) =>
    useApiQuery({ params: { memberId }, persistence: memberId ? 'recent' : 'always', ...options });

// An insert between two page requests shifts a row into both pages.
const mergePages = ({ pages }) => [
    ...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values(),
];

/**
 * For a paged list. `data` is the items of every loaded page.
 * @param {ApiQueryOptions} options
 */
export const usePagedQuery = ({ resource, request, params = {}, persistence, ...options }) =>
    useInfiniteQuery({
        queryKey: [resource, params],
        queryFn: ({ pageParam }) => request({ ...params, page: pageParam }),
        initialPageParam: 1,
        getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length + 1 : undefined),
        select: mergePages,
        meta: { persistence },
        ...options,
    });

/** One record by id. `listedRecord`, the row that was tapped, is shown at once and offline. */
export const useRecordQuery = ({ id, listedRecord, ...options }) =>
    useApiQuery({
        params: { id },
        initialData: listedRecord,
        initialDataUpdatedAt: 0,
        gcTime: 0,
        ...options,
    });
