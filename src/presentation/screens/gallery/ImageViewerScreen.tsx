import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { useShallow } from 'zustand/shallow';
import { findById } from '../../../domain/common/records';
import { IconButton } from '../../components/common/IconButton';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { PhotoDescription } from '../../components/gallery/PhotoDescription';
import { ViewerFooter } from '../../components/images/ViewerFooter';
import { ZoomPager } from '../../components/images/ZoomPager';
import { useShareImages } from '../../hooks/useShareImages';
import { imageMessages } from '../../i18n/imageMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';
import { colors, sizes, spacing } from '../../theme';

export const ImageViewerScreen = ({
  route,
}: ScreenProps<'ImageViewer'>): ReactNode => {
  const { imageIds, initialIndex } = route.params;
  const images = useAppState(
    useShallow(({ data }) =>
      imageIds.flatMap(
        id =>
          findById(data.referenceImages, id) ?? findById(data.photos, id) ?? [],
      ),
    ),
  );
  const shareImages = useShareImages();
  const pagerRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  const image = images[index];
  if (!image) {
    return <MissingRecordScreen title={imageMessages.missing} />;
  }

  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      <ScreenHeader
        title={imageMessages.formatPosition(index, images.length)}
        variant="modal"
        headerActions={
          <IconButton
            icon={Share}
            label={imageMessages.share}
            onPress={() => shareImages([image])}
          />
        }
      />
      <ZoomPager
        ref={pagerRef}
        images={images}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
      />
      <ViewerFooter
        index={index}
        imageCount={images.length}
        onIndexChange={newIndex => pagerRef.current?.setIndex(newIndex)}
      >
        {'takenAt' in image && <PhotoDescription photo={image} />}
      </ViewerFooter>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingBottom: sizes.touchTarget + 2 * spacing.controlGap,
    backgroundColor: colors.navigationBackground,
  },
});
