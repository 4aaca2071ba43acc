import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** Closes this screen. Unlike `goBack`, it does nothing if the user left during a slow request. */
export const useCloseScreen = () => {
    const navigation = useNavigation();
    const { key } = useRoute();

    return () => {
        const stackState = navigation.getState();
        if (stackState.routes.some(route => route.key === key)) {
            navigation.dispatch({ ...CommonActions.goBack(), source: key, target: stackState.key });
        }
    };
};
