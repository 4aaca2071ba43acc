import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import TrailingRow from './TrailingRow';

const DetailRow = ({ icon, text, caption, color, trailing }) => (
    <Row align="flex-start">
        <Icon name={icon} />
        <TrailingRow trailing={trailing}>
            <AppText variant="titleSmall" color={color}>
                {text}
            </AppText>
            {caption ? (
                <AppText variant="bodySmall" color="muted">
                    {caption}
                </AppText>
            ) : null}
        </TrailingRow>
    </Row>
);

export default DetailRow;
