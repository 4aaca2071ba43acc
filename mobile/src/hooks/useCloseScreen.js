import { CommonActions } from '@react-navigation/native';
import { useScreenDispatch } from './useScreenDispatch';

export const useCloseScreen = () => {
    const dispatch = useScreenDispatch();
    return () => dispatch(CommonActions.goBack());
};
