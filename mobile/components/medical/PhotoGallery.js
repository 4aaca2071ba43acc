import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApiPhoto from '../ui/ApiPhoto';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import PhotoTile from './PhotoTile';
import PhotoViewer from './PhotoViewer';

const PhotoGallery = ({ photoUrls }) => {
    const { t } = useTranslation();
    const [openIndex, setOpenIndex] = useState(null);

    return (
        <Row gap={8} wrap>
            {photoUrls.map((url, index) => (
                <PhotoTile
                    key={url}
                    label={t('medical.photo', { number: index + 1, total: photoUrls.length })}
                    onPress={() => setOpenIndex(index)}>
                    <ApiPhoto url={url}>
                        <Icon name="image-outline" />
                    </ApiPhoto>
                </PhotoTile>
            ))}
            {photoUrls[openIndex] ? (
                <PhotoViewer
                    photoUrls={photoUrls}
                    index={openIndex}
                    onSelect={setOpenIndex}
                    onClose={() => setOpenIndex(null)}
                />
            ) : null}
        </Row>
    );
};

export default PhotoGallery;
