import { useTranslation } from 'react-i18next';
import { formatDate } from '../../src/utils/formatting';
import AppText from '../ui/AppText';
import ItemSummary from '../ui/ItemSummary';
import Pill from '../ui/Pill';
import PhotoGallery from './PhotoGallery';

/** The date, weight, note and photos of a record or of one of its versions. */
const RecordContent = ({ content, subtitle }) => {
    const { t } = useTranslation();
    const { date, weightKg, note, photoUrls } = content;

    return (
        <>
            <ItemSummary
                title={formatDate(date)}
                subtitle={subtitle}
                trailing={
                    weightKg !== null && (
                        <Pill tone="primary" label={t('weight.value', { weightKg })} />
                    )
                }
            />
            <AppText>{note}</AppText>
            {photoUrls.length > 0 && <PhotoGallery photoUrls={photoUrls} />}
        </>
    );
};

export default RecordContent;
