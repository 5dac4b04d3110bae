import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TattooPiece } from '../../../domain/entities/gallery';
import {
  getCoverPhoto,
  getPiecePhotos,
} from '../../../domain/gallery/photoQueries';
import { isHealed } from '../../../domain/gallery/pieceQueries';
import { getHealingDayIndex } from '../../../domain/gallery/sessionDates';
import { useSessionDates } from '../../hooks/useSessionDates';
import { galleryMessages } from '../../i18n/galleryMessages';
import { useAppState } from '../../store/storeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ImageBadge } from '../images/ImageBadge';
import { StoredImageView } from '../images/StoredImageView';

interface PieceCardProps {
  piece: TattooPiece;
}

/** Shows no client's name, because artists show the grid to other clients. */
export const PieceCard = memo(({ piece }: PieceCardProps): ReactNode => {
  const navigation = useNavigation();
  const { id, title } = piece;
  const today = useAppState(state => state.today);
  const cover = useAppState(state => getCoverPhoto(state.data.photos, id));
  const photoCount = useAppState(
    state => getPiecePhotos(state.data.photos, id).length,
  );
  const sessionDates = useSessionDates(id);

  const { healed, formatHealingStatus, formatPhotoCount } = galleryMessages;
  const status = isHealed(piece)
    ? healed
    : formatHealingStatus(getHealingDayIndex(sessionDates, today));
  const photoCountLabel = formatPhotoCount(photoCount);

  return (
    <Card hasPadding={false} style={styles.stretched}>
      <Touchable
        label={[title, status, photoCountLabel].join(', ')}
        onPress={() => navigation.navigate('PieceDetail', { pieceId: id })}
        style={styles.stretched}
      >
        <StoredImageView
          image={cover}
          placeholder={<Icon icon={Camera} color="textPlaceholder" size={32} />}
          style={styles.cover}
        >
          <ImageBadge label={status} />
        </StoredImageView>
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {photoCountLabel}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: 5 / 6, borderRadius: 0 },
  texts: { gap: 2, paddingHorizontal: 12, paddingVertical: 10 },
});
