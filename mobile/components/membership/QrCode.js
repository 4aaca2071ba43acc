import { Path, Rect, Svg } from 'react-native-svg';
import { encode } from 'uqr';

const QUIET_ZONE_MODULES = 4;

/** Always black on white, which is what scanners expect. */
const QrCode = ({ text, size }) => {
    const { data: rows, size: moduleCount } = encode(text, {
        border: QUIET_ZONE_MODULES,
        ecc: 'M',
    });
    const squares = rows.flatMap((row, y) =>
        row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );

    return (
        <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
            <Rect width={moduleCount} height={moduleCount} fill="white" />
            <Path d={squares.join('')} fill="black" />
        </Svg>
    );
};

export default QrCode;
