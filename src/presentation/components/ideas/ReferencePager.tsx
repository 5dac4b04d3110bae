import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ReferenceImage } from '../../../domain/entities/idea';
import { ideaMessages } from '../../i18n/ideaMessages';
import { imageMessages } from '../../i18n/imageMessages';
import { radii } from '../../theme';
import { LIST_WINDOW_SIZE } from '../common/List';
import { Touchable } from '../common/Touchable';
import { ImageBadge } from '../images/ImageBadge';
import { StoredImageView } from '../images/StoredImageView';

const PAGE_ASPECT_RATIO = 1.2;

interface ReferencePagerProps {
  ref: Ref<FlatList<ReferenceImage>>;
  references: readonly ReferenceImage[];
  pageIndex: number;
  onPageChange: (index: number) => void;
}

export const ReferencePager = ({
  ref,
  references,
  pageIndex,
  onPageChange,
}: ReferencePagerProps): ReactNode => {
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  const imageIds = references.map(reference => reference.id);

  return (
    <View
      style={styles.frame}
      // A hidden screen reports a width of 0, which would reset the scroll offset.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
    >
      <FlatList
        ref={ref}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={LIST_WINDOW_SIZE}
        data={references}
        getItemLayout={(_data, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        onScroll={event =>
          onPageChange(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <Touchable
            label={ideaMessages.references.formatOpen(index)}
            onPress={() =>
              navigation.navigate('ImageViewer', {
                imageIds,
                initialIndex: index,
              })
            }
          >
            <StoredImageView
              image={item}
              resolution="full"
              resizeMode="contain"
              style={[styles.page, { width }]}
            />
          </Touchable>
        )}
      />
      {references.length > 1 && (
        <ImageBadge
          label={imageMessages.formatPosition(pageIndex, references.length)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PAGE_ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  page: { aspectRatio: PAGE_ASPECT_RATIO, borderRadius: 0 },
});
