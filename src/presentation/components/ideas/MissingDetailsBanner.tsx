import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import type { IdeaDetail } from '../../../domain/ideas/ideaQueries';
import { ideaMessages } from '../../i18n/ideaMessages';
import { formatList } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { Banner } from '../common/Banner';

const messages = ideaMessages.missingDetails;

interface MissingDetailsBannerProps {
  details: IdeaDetail[];
  onEdit: () => void;
}

export const MissingDetailsBanner = ({
  details,
  onEdit,
}: MissingDetailsBannerProps): ReactNode => {
  const role = useAppState(state => state.data.settings.role);
  if (details.length === 0) {
    return null;
  }
  const names = formatList(details.map(detail => messages.names[detail]));
  return (
    <Banner
      icon={ListChecks}
      message={messages.formatMessage(names, role)}
      action={{ label: messages.add, onPress: onEdit }}
    />
  );
};
