import { Image, StyleSheet } from 'react-native';
import { usePhoto } from '../../src/hooks/photos';

/** Fills its parent with a photo from the API. Renders `children` until the photo has loaded. */
const ApiPhoto = ({ url, size = 'small', resizeMode = 'cover', children = null }) => {
    const { data: uri } = usePhoto(url, size);
    return uri ? (
        <Image source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
    ) : (
        children
    );
};

export default ApiPhoto;
