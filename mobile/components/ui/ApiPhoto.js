import { Image, StyleSheet } from 'react-native';
import { usePhoto } from '../../src/hooks/photos';

/** Fills its parent with a photo from the API. Renders `children` until the photo has loaded. */
const ApiPhoto = ({ url, children = null }) => {
    const { data: uri } = usePhoto(url, 'small');
    return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : children;
};

export default ApiPhoto;
