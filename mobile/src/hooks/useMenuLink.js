import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns a factory of MenuCard items that open a screen. */
export const useMenuLink = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (icon, labelKey, screen, params) => ({
        icon,
        label: t(labelKey),
        onPress: () => navigation.navigate(screen, params),
    });
};
