import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ReferenceImage } from '../../../domain/entities/idea';
import { ideaMessages } from '../../i18n/ideaMessages';
import { colors, spacing } from '../../theme';
import { Touchable } from '../common/Touchable';
import { StoredImageView } from '../images/StoredImageView';

export const THUMBNAIL_SIZE = 60;

interface ReferenceThumbnailsProps {
  references: readonly ReferenceImage[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export const ReferenceThumbnails = ({
  references,
  selectedIndex,
  onSelect,
}: ReferenceThumbnailsProps): ReactNode => {
  const scrollViewRef = useRef<ScrollView>(null);

  // Keeps the selected thumbnail and the one before it visible.
  useEffect(() => {
    const firstIndex = Math.max(0, selectedIndex - 1);
    scrollViewRef.current?.scrollTo({
      x: firstIndex * (THUMBNAIL_SIZE + spacing.controlGap),
    });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {references.map((reference, index) => (
        <Touchable
          key={reference.id}
          role="radio"
          label={ideaMessages.references.formatName(index)}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
        >
          <StoredImageView
            image={reference}
            style={[
              styles.thumbnail,
              index === selectedIndex && styles.selected,
            ]}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.controlGap },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  selected: { borderWidth: 3, borderColor: colors.accent },
});
