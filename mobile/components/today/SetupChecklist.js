import { useTranslation } from 'react-i18next';
import { useSetupProgress } from '../../src/hooks/dashboard';
import { useMenuLink } from '../../src/hooks/useMenuLink';
import MenuCard from '../ui/MenuCard';
import SectionTitle from '../ui/SectionTitle';

const SETUP_STEPS = [
    { name: 'provider', screen: 'UserForm', params: { role: 'trainer' } },
    { name: 'hours', screen: 'ProviderHours' },
    { name: 'member', screen: 'UserForm', params: { role: 'member' } },
    { name: 'membership', screen: 'ClientsTab' },
    { name: 'credits', screen: 'ClientsTab' },
];

/** The steps that remain before a member can book. Renders nothing once there are none. */
const SetupChecklist = () => {
    const { t } = useTranslation();
    const createLink = useMenuLink();
    const { data: progress } = useSetupProgress();

    const remainingSteps = progress ? SETUP_STEPS.filter(step => !progress[step.name]) : [];
    if (remainingSteps.length === 0) {
        return null;
    }
    return (
        <>
            <SectionTitle title={t('setup.title')} />
            <MenuCard
                items={[
                    createLink('cog-outline', 'setup.settings', 'GymSettings'),
                    ...remainingSteps.map(({ name, screen, params }) =>
                        createLink(
                            'checkbox-blank-circle-outline',
                            `setup.${name}`,
                            screen,
                            params,
                        ),
                    ),
                ]}
            />
        </>
    );
};

export default SetupChecklist;
