import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

const DetailRow = ({ icon, text, caption, trailing }) => (
    <Row align="flex-start">
        <Icon name={icon} />
        <Column gap={0} fill>
            <AppText variant="titleSmall">{text}</AppText>
            {caption ? (
                <AppText variant="bodySmall" color="muted">
                    {caption}
                </AppText>
            ) : null}
        </Column>
        {trailing}
    </Row>
);

export default DetailRow;
