import { useCallback, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import {
  Gallery,
  fitContainer,
  type GalleryRefType,
  type Size,
} from 'react-native-zoom-toolkit';
import type { StoredImage } from '../../../domain/entities/image';
import { spacing } from '../../theme';
import { StoredImageView } from './StoredImageView';

/** The visible image and its two neighbours. Each takes up to 16 MB once decoded. */
const MOUNTED_IMAGE_COUNT = 3;

interface ZoomPagerProps {
  ref: Ref<GalleryRefType>;
  images: StoredImage[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/** Pages by swipe, and zooms by pinch and double tap. */
export const ZoomPager = ({
  images,
  ...galleryProps
}: ZoomPagerProps): ReactNode => {
  const [pageSize, setPageSize] = useState<Size<number>>(useWindowDimensions());

  const renderImage = useCallback(
    (image: StoredImage) => (
      <StoredImageView
        image={image}
        resolution="full"
        style={[
          styles.image,
          fitContainer(image.width / image.height, pageSize),
        ]}
      />
    ),
    [pageSize],
  );

  return (
    <View
      onLayout={event => setPageSize(event.nativeEvent.layout)}
      style={styles.pager}
    >
      <Gallery
        {...galleryProps}
        data={images}
        keyExtractor={image => image.fileUri}
        renderItem={renderImage}
        windowSize={MOUNTED_IMAGE_COUNT}
        gap={spacing.gutter}
        tapOnEdgeToItem={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { flex: 1 },
  image: { borderRadius: 0 },
});
