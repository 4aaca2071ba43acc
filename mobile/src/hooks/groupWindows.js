import { useIsFocused } from '@react-navigation/native';
import { fetchGroupWindows } from '../api/groupWindows';
import { useApiQuery } from './useApiQuery';

export const useGroupWindows = date =>
    useApiQuery({
        resource: 'groupWindows',
        request: fetchGroupWindows,
        params: { date },
        persistence: 'recent',
        subscribed: useIsFocused(),
    });
