import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../../src/hooks/photos';
import { useSaveProfilePhoto } from '../../src/hooks/profile';
import { useGym } from '../../src/hooks/useGym';
import AppButton from '../ui/AppButton';
import Column from '../ui/Column';
import ConfirmButton from '../ui/ConfirmButton';
import Row from '../ui/Row';
import UserAvatar from '../ui/UserAvatar';

const ProfilePhotoEditor = ({ size, children }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const { pickPhotos } = usePhotoPicker();
    const savePhoto = useSaveProfilePhoto();
    const removePhoto = useSaveProfilePhoto();

    const choosePhoto = async () => {
        const [photo] = await pickPhotos(1);
        if (photo) {
            await savePhoto.submit({ photo });
        }
    };

    return (
        <Column gap={8} align="center">
            <UserAvatar user={user} size={size} />
            {children}
            <Row gap={0} justify="center" wrap>
                <AppButton
                    variant="text"
                    isCompact
                    label={t(user.photoUrl ? 'photos.change' : 'photos.add')}
                    mutation={savePhoto}
                    onPress={choosePhoto}
                />
                {user.photoUrl ? (
                    <ConfirmButton
                        variant="text"
                        isCompact
                        isDestructive
                        label={t('photos.remove')}
                        mutation={removePhoto}
                        variables={{ photo: null }}
                        question={{ title: t('photos.removeTitle') }}
                    />
                ) : null}
            </Row>
        </Column>
    );
};

export default ProfilePhotoEditor;
