import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import {
  useImageImport,
  type ImageImportOptions,
} from '../../hooks/useImageImport';
import { imageMessages } from '../../i18n/imageMessages';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { ImageSourceOptions } from './ImageSourceOptions';
import { ImportProgressCard } from './ImportProgressCard';

interface AddImagesSheetProps extends ImageImportOptions {
  title: string;
}

/**
 * Offers the camera and the library, then shows the progress. It is open while it is mounted.
 * An editor passes the images that it receives to `useDraftImageCleanup`.
 */
export const AddImagesSheet = ({
  title,
  ...importOptions
}: AddImagesSheetProps): ReactNode => {
  const { isBusy, progress, refusedSource, startImport } =
    useImageImport(importOptions);
  const { limit, onClose } = importOptions;

  const renderContent = (): ReactNode => {
    if (isBusy) {
      return <ImportProgressCard progress={progress} />;
    }
    if (limit && limit.currentCount >= limit.maxCount) {
      const message = imageMessages.formatLimitReached(limit.maxCount);
      return <Banner icon={Info} message={message} />;
    }
    return (
      <ImageSourceOptions
        refusedSource={refusedSource}
        onSelect={startImport}
      />
    );
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
};
