import { Children } from 'react';
import Column from '../ui/Column';
import Row from '../ui/Row';

/** Fields side by side, or stacked on a narrow screen. */
const FieldRow = ({ minFieldWidth = 160, children }) => (
    <Row align="flex-start" wrap>
        {Children.map(children, field => (
            <Column fill style={{ minWidth: minFieldWidth }}>
                {field}
            </Column>
        ))}
    </Row>
);

export default FieldRow;
