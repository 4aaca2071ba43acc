import { createContext, useContext } from 'react';
import { useCurrentDate } from '../store/clockStore';

export const GymContext = createContext(null);

/**
 * Available on every signed-in screen, with no loading state.
 * @returns {{
 *   user: import('@kettlebook/domain/records.js').User,
 *   settings: import('@kettlebook/domain/records.js').Settings,
 *   gymTime: ReturnType<typeof import('../utils/formatting').createGymTimeFormatter>,
 * }}
 */
export const useGym = () => useContext(GymContext);

export const useToday = () => useCurrentDate(useGym().settings.timezone);
