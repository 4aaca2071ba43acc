import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { usePhoto } from '../../src/hooks/photos';
import { PAGE_PADDING } from '../../src/theme';
import FullScreenModal from '../ui/FullScreenModal';
import IconAction from '../ui/IconAction';
import QueryContent from '../ui/QueryContent';
import Row from '../ui/Row';
import ZoomableView from './ZoomableView';

const PhotoViewer = ({ photoUrls, index, onSelect, onClose }) => {
    const { t } = useTranslation();
    const photoQuery = usePhoto(photoUrls[index], 'full');
    const title = t('medical.photo', { number: index + 1, total: photoUrls.length });

    return (
        <FullScreenModal title={title} onClose={onClose}>
            <View style={styles.stage}>
                {photoQuery.isLoading ? (
                    <ActivityIndicator aria-label={t('common.loading')} />
                ) : (
                    <QueryContent query={photoQuery}>
                        {uri => (
                            <ZoomableView key={index}>
                                <Image
                                    source={{ uri }}
                                    resizeMode="contain"
                                    aria-label={title}
                                    style={styles.stage}
                                />
                            </ZoomableView>
                        )}
                    </QueryContent>
                )}
            </View>
            <Row justify="space-between" style={styles.controls}>
                <IconAction
                    icon="chevron-left"
                    label={t('medical.previousPhoto')}
                    disabled={index === 0}
                    onPress={() => onSelect(index - 1)}
                />
                <IconAction
                    icon="chevron-right"
                    label={t('medical.nextPhoto')}
                    disabled={index === photoUrls.length - 1}
                    onPress={() => onSelect(index + 1)}
                />
            </Row>
        </FullScreenModal>
    );
};

const styles = StyleSheet.create({
    stage: { flex: 1, justifyContent: 'center' },
    controls: { padding: PAGE_PADDING },
});

export default PhotoViewer;
