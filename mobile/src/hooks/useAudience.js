import { isMember } from '@kettlebook/domain';
import { useGym } from './useGym';

/** @returns {'member' | 'employee'} The translation key's suffix for a text with two variants. */
export const useAudience = () => (isMember(useGym().user) ? 'member' : 'employee');
