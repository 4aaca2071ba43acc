import AppText from './AppText';
import Column from './Column';

export const MIN_FIGURE_WIDTH = 68;

const Figure = ({ value, label, color = 'text', labelColor = 'muted' }) => (
    <Column gap={0} accessible role="group" aria-label={`${label}: ${value}`}>
        <AppText variant="headlineMedium" color={color}>
            {value}
        </AppText>
        <AppText variant="labelMedium" color={labelColor}>
            {label}
        </AppText>
    </Column>
);

export default Figure;
