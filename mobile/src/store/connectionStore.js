import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isOffline: false, isInBackground: false }));

export const setOffline = isOffline => useConnectionStore.setState({ isOffline });

export const useIsOffline = () => useConnectionStore(state => state.isOffline);

export const useIsInBackground = () => useConnectionStore(state => state.isInBackground);
