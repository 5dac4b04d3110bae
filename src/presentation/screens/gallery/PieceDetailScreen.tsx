import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../../domain/common/records';
import { getPiecePhotos } from '../../../domain/gallery/photoQueries';
import { EmptyState } from '../../components/common/EmptyState';
import { List } from '../../components/common/List';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PhotoComparison } from '../../components/gallery/PhotoComparison';
import { PieceFooter } from '../../components/gallery/PieceFooter';
import { PieceHeading } from '../../components/gallery/PieceHeading';
import { PieceMenu } from '../../components/gallery/PieceMenu';
import { TimelineEntry } from '../../components/gallery/TimelineEntry';
import { galleryMessages } from '../../i18n/galleryMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';

const messages = galleryMessages.detail;

const INITIAL_PHOTO_COUNT = 3;
const VIEW_OPTIONS = [
  { value: false, label: messages.timeline },
  { value: true, label: messages.compare },
];

export const PieceDetailScreen = ({
  route,
}: ScreenProps<'PieceDetail'>): ReactNode => {
  const { pieceId } = route.params;
  const piece = useAppState(state => findById(state.data.pieces, pieceId));
  const photos = useAppState(({ data }) =>
    getPiecePhotos(data.photos, pieceId),
  );
  const [isCompareSelected, setIsCompareSelected] = useState(false);
  if (!piece) {
    return <MissingRecordScreen title={messages.title} />;
  }

  const hasPhotos = photos.length > 0;
  const isComparing = isCompareSelected && hasPhotos;
  const header = (
    <View style={styles.header}>
      <PieceHeading piece={piece} />
      {hasPhotos && (
        <SegmentedControl
          options={VIEW_OPTIONS}
          value={isCompareSelected}
          onChange={setIsCompareSelected}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={messages.title}
      headerActions={<PieceMenu piece={piece} photoCount={photos.length} />}
      footer={<PieceFooter piece={piece} />}
    >
      <List
        data={isComparing ? [] : photos}
        renderItem={({ item }) => (
          <TimelineEntry photo={item} photos={photos} />
        )}
        initialNumToRender={INITIAL_PHOTO_COUNT}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isComparing ? (
            <PhotoComparison photos={photos} />
          ) : (
            <EmptyState illustration="fern" {...messages.noPhotos} />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap },
});
