import { toGymDate } from '@kettlebook/domain';
import { create } from 'zustand';

const TICK_INTERVAL_MS = 10000;

/** The server's time, which decides deadlines even if the phone's clock is wrong. */
const useClockStore = create(() => ({ offsetMs: 0, now: Date.now() }));

export const toServerTime = deviceTimeMs => deviceTimeMs + useClockStore.getState().offsetMs;

export const updateCurrentTime = () => useClockStore.setState({ now: toServerTime(Date.now()) });

export const synchronizeClock = serverTimeMs => {
    useClockStore.setState({ offsetMs: serverTimeMs - Date.now() });
    // A smaller correction waits for the next tick, so that a response does not re-render screens.
    if (Math.abs(serverTimeMs - useClockStore.getState().now) > TICK_INTERVAL_MS) {
        updateCurrentTime();
    }
};

/** @returns {() => void} Stops the clock. */
export const startClock = () => {
    const timer = setInterval(updateCurrentTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
};

export const useNow = () => useClockStore(state => state.now);

/** Re-renders at midnight only, not on every tick. */
export const useCurrentDate = timezone => useClockStore(state => toGymDate(state.now, timezone));
