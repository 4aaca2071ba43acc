import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/utils/formatting';
import Card from './Card';
import ItemSummary from './ItemSummary';
import UserAvatar from './UserAvatar';

/** A provider or other employee in a list: photo, name, role and speciality. */
const UserCard = ({ user, trailing, onPress }) => {
    const { t } = useTranslation();

    return (
        <Card onPress={onPress}>
            <ItemSummary
                leading={<UserAvatar user={user} />}
                title={user.name}
                subtitle={joinDetails(t(`roles.${user.role}`), user.speciality)}
                trailing={trailing}
                hasChevron
            />
        </Card>
    );
};

export default UserCard;
