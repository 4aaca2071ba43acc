import { useNavigation, useRoute } from '@react-navigation/native';

/** Dispatches an action on this screen, or does nothing if the user left it during a slow request. */
export const useScreenDispatch = () => {
    const navigation = useNavigation();
    const { key } = useRoute();

    return action => {
        const stackState = navigation.getState();
        if (stackState.routes.some(route => route.key === key)) {
            navigation.dispatch({ ...action, source: key, target: stackState.key });
        }
    };
};
