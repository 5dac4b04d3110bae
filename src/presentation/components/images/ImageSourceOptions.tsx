import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import type { ImageSource } from '../../../domain/services/images';
import type { RefusedSource } from '../../hooks/useImageImport';
import { useRunAction } from '../../hooks/useRunAction';
import { commonMessages } from '../../i18n/commonMessages';
import { imageMessages } from '../../i18n/imageMessages';
import { useServices } from '../../store/storeContext';
import { Banner } from '../common/Banner';
import { CardRow } from '../common/CardRow';
import { FieldMessage } from '../common/FieldMessage';
import { RowGroup } from '../common/RowGroup';

interface ImageSourceOptionsProps {
  refusedSource?: RefusedSource;
  onSelect: (source: ImageSource) => void;
}

const RefusalBanner = ({ source, refusal }: RefusedSource): ReactNode => {
  const { imagePicker } = useServices();
  const runAction = useRunAction();
  const messages = imageMessages.refusals[source];
  const settingsAction = {
    label: commonMessages.openSettings,
    onPress: () => runAction(imagePicker.openPermissionSettings),
  };
  return (
    <Banner
      icon={source === 'camera' ? CameraOff : ImageOff}
      title={messages[refusal]}
      message={messages.alternative}
      action={refusal === 'denied' ? settingsAction : undefined}
    />
  );
};

/** A refused source stays in the list, so that it can be tried again after a change in the system settings. */
export const ImageSourceOptions = ({
  refusedSource,
  onSelect,
}: ImageSourceOptionsProps): ReactNode => (
  <>
    {refusedSource && <RefusalBanner {...refusedSource} />}
    <RowGroup>
      <CardRow
        icon={Camera}
        title={imageMessages.sources.camera}
        onPress={() => onSelect('camera')}
      />
      <CardRow
        icon={Images}
        title={imageMessages.sources.library}
        onPress={() => onSelect('library')}
      />
    </RowGroup>
    <FieldMessage text={imageMessages.privacyHint} />
  </>
);
