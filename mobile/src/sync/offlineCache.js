import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { useAuthStore } from '../store/authStore';

const KEY_PREFIX = 'kettlebook.cache.';
// Increment when a cached record changes shape. An older cache is then discarded.
const FORMAT_VERSION = 1;
// Android cannot read back an AsyncStorage value over 2 MB.
const MAX_CACHE_LENGTH = 1_000_000;
const MAX_PAGE_COUNT = 5;

const truncatePages = query => {
    const { data } = query.state;
    if (!data?.pages) {
        return query;
    }
    const firstPages = {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
    };
    return { ...query, state: { ...query.state, data: firstPages } };
};

/** Keeps every 'always' query, and as many of the most recent others as fit. */
const serializeCache = cache => {
    let totalLength = 0;
    const queries = cache.clientState.queries
        .map(truncatePages)
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
        .filter(query => {
            totalLength += JSON.stringify(query).length;
            return totalLength <= MAX_CACHE_LENGTH || query.meta.persistence === 'always';
        });
    return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
};

const createUserStorage = userId => ({
    getItem: key => AsyncStorage.getItem(key),
    removeItem: key => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can be due after sign-out has removed the cache.
    setItem: async (key, value) => {
        if (useAuthStore.getState().userId === userId) {
            await AsyncStorage.setItem(key, value);
        }
    },
});

/** Options for PersistQueryClientProvider. Nothing is stored while `userId` is null. */
export const createPersistOptions = ({ userId, role }) => ({
    persister: createAsyncStoragePersister({
        key: KEY_PREFIX + userId,
        storage: userId && createUserStorage(userId),
        serialize: serializeCache,
    }),
    buster: `${FORMAT_VERSION}:${role}`,
    maxAge: Infinity,
    dehydrateOptions: {
        shouldDehydrateQuery: query =>
            Boolean(query.meta?.persistence) && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
    },
});

export const removeOtherUsersCaches = async userId => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(
        keys.filter(key => key.startsWith(KEY_PREFIX) && key !== KEY_PREFIX + userId),
    );
};
