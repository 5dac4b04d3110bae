import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getImagePath } from '../../../data/files/imageFiles';
import type { StoredImage } from '../../../domain/entities/image';
import { imageMessages } from '../../i18n/imageMessages';
import { useServices } from '../../store/storeContext';
import { colors, radii } from '../../theme';
import { Icon } from '../common/Icon';

interface StoredImageViewProps {
  image?: StoredImage;
  resolution?: 'thumbnail' | 'full';
  resizeMode?: 'cover' | 'contain';
  /** Drawn when there is no `image`; an icon by default. */
  placeholder?: ReactNode;
  /** Must give the view its size. */
  style?: StyleProp<ViewStyle>;
  /** Drawn above the image, such as an `ImageBadge`. */
  children?: ReactNode;
}

/** The image itself is hidden from screen readers: the control or the text beside it names it. */
export const StoredImageView = ({
  image,
  resolution = 'thumbnail',
  resizeMode = 'cover',
  placeholder = <Icon icon={ImageIcon} color="textPlaceholder" />,
  style,
  children,
}: StoredImageViewProps): ReactNode => {
  const { fileStore } = useServices();
  const [missingFileName, setMissingFileName] = useState<string>();
  const fileName = resolution === 'full' ? image?.fileUri : image?.thumbnailUri;

  const renderContent = (): ReactNode => {
    if (fileName === undefined) {
      return placeholder;
    }
    if (fileName === missingFileName) {
      return (
        <View accessible role="img" aria-label={imageMessages.missing}>
          <Icon icon={ImageOff} color="textPlaceholder" size={24} />
        </View>
      );
    }
    // Behind an opaque image, the background would only flash while that loads.
    const hasVisibleBackground =
      resizeMode === 'contain' || fileName.endsWith('.png');
    const uri = fileStore.getDisplayUri(getImagePath(fileStore, fileName));
    return (
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode={resizeMode}
        onError={() => setMissingFileName(fileName)}
        fadeDuration={0}
        style={[styles.image, hasVisibleBackground && styles.background]}
      />
    );
  };

  return (
    <View style={[styles.frame, style]}>
      {renderContent()}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  image: {
    position: 'absolute',
    width: '100%',
    height: '100%',
  },
  background: { backgroundColor: colors.imageBackground },
});
