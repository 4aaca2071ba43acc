import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Meter from '../ui/Meter';
import Row from '../ui/Row';

const STEPS = [1, 2, 3];

const OnboardingProgress = ({ step }) => {
    const { t } = useTranslation();

    return (
        <Column gap={8}>
            <Row gap={8}>
                {STEPS.map(stepNumber => (
                    <Column key={stepNumber} fill>
                        <Meter ratio={stepNumber <= step ? 1 : 0} />
                    </Column>
                ))}
            </Row>
            <AppText variant="labelMedium" color="primary">
                {t('onboarding.step', { step, stepCount: STEPS.length })}
            </AppText>
        </Column>
    );
};

export default OnboardingProgress;
