import { Path, Svg } from 'react-native-svg';

const KETTLEBELL_PATH =
    'M21 4h22c8.5 0 13.4 7 10.8 15L50.2 29.6A21 21 0 0 1 38.4 60H25.6A21 21 0 0 1 13.8 29.6L10.2 19C7.6 11 12.5 4 21 4Zm.6 6.5c-4.4 0-6.4 2.8-5.1 6.7l2.1 6.6a21 21 0 0 1 26.8 0l2.1-6.6c1.3-3.9-.7-6.7-5.1-6.7Z';

const KettlebellMark = ({ size, color, opacity }) => (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
        <Path d={KETTLEBELL_PATH} fill={color} fillOpacity={opacity} fillRule="evenodd" />
    </Svg>
);

export default KettlebellMark;
