import { useNavigation } from '@react-navigation/native';
import Card from '../ui/Card';
import ItemSummary from '../ui/ItemSummary';
import UserAvatar from '../ui/UserAvatar';

const MemberLinkCard = ({ member, subtitle, screen = 'Member' }) => {
    const navigation = useNavigation();

    return (
        <Card onPress={() => navigation.navigate(screen, { member })}>
            <ItemSummary
                leading={<UserAvatar user={member} />}
                title={member.name}
                subtitle={subtitle}
                hasChevron
            />
        </Card>
    );
};

export default MemberLinkCard;
