import { isGeneralStaff } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGym } from '../../src/hooks/useGym';
import CreditList from '../membership/CreditList';
import AppButton from '../ui/AppButton';

const CreditsSection = ({ member, tabs }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user } = useGym();

    return (
        <CreditList
            memberId={member.id}
            emptyMessage={t('book.needsCredits.employee')}
            header={
                <>
                    {tabs}
                    {isGeneralStaff(user) && (
                        <AppButton
                            variant="tonal"
                            icon="plus"
                            label={t('credits.add')}
                            onPress={() => navigation.navigate('AddCredits', { member })}
                        />
                    )}
                </>
            }
        />
    );
};

export default CreditsSection;
