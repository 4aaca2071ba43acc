import { MAX_RECORD_PHOTO_COUNT } from '@kettlebook/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { requestConfirmation } from '../../src/store/feedbackStore';
import FieldFrame from '../forms/FieldFrame';
import ApiPhoto from '../ui/ApiPhoto';
import Icon from '../ui/Icon';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import PhotoTile from './PhotoTile';

/** Holds `photos`: each is a PickedPhoto or, if it is already saved, `{id, url}`. */
const PhotosField = ({ photoPicker: { pickPhotos, isPicking }, isLocked }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ name: 'photos' });
    const photos = field.value;
    const remainingCount = MAX_RECORD_PHOTO_COUNT - photos.length;

    const addPhotos = async () =>
        field.onChange([...photos, ...(await pickPhotos(remainingCount))]);

    const confirmRemoval = async photo => {
        if (
            await requestConfirmation({
                title: t('photos.removeTitle'),
                confirmLabel: t('photos.remove'),
            })
        ) {
            field.onChange(photos.filter(({ id }) => id !== photo.id));
        }
    };

    return (
        <FieldFrame
            label={t('medical.photos')}
            hint={t('medical.photosHint', { limit: MAX_RECORD_PHOTO_COUNT })}
            isOptional
            error={fieldState.error}>
            <Row gap={8} wrap>
                {photos.map((photo, index) => (
                    <PhotoTile
                        key={photo.id}
                        label={t('medical.removePhoto', { number: index + 1 })}
                        disabled={isPicking || isLocked}
                        onPress={() => confirmRemoval(photo)}>
                        {photo.url ? (
                            <ApiPhoto url={photo.url} />
                        ) : (
                            <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
                        )}
                        <View style={styles.removeBadge}>
                            <IconBadge icon="close" tone="error" size={24} />
                        </View>
                    </PhotoTile>
                ))}
                {remainingCount > 0 && (
                    <PhotoTile
                        label={t('photos.add')}
                        disabled={isPicking || isLocked}
                        onPress={addPhotos}>
                        {isPicking ? (
                            <ActivityIndicator aria-label={t('common.loading')} />
                        ) : (
                            <Icon name="camera-plus-outline" size={28} color="primary" />
                        )}
                    </PhotoTile>
                )}
            </Row>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({ removeBadge: { position: 'absolute', right: 4, top: 4 } });

export default PhotosField;
