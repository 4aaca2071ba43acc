import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import TrailingRow from './TrailingRow';

/** The common layout of a row: a leading visual, a title over a subtitle, and a trailing element. */
const ItemSummary = ({
    leading,
    title,
    subtitle,
    trailing,
    hasChevron = false,
    isMuted = false,
    children,
}) => (
    <Row>
        {leading}
        <TrailingRow trailing={trailing}>
            <AppText variant="titleMedium" color={isMuted ? 'muted' : 'text'}>
                {title}
            </AppText>
            {subtitle ? (
                <AppText variant="bodySmall" color="muted">
                    {subtitle}
                </AppText>
            ) : null}
            {children}
        </TrailingRow>
        {hasChevron && <Icon name="chevron-right" />}
    </Row>
);

export default ItemSummary;
