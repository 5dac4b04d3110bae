import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/commonMessages';
import { MenuButton } from './MenuButton';
import type { MenuProps } from './MenuSheet';

interface RecordMenuProps {
  title: string;
  onEdit: () => void;
  onDelete: () => void;
  /** Shown between Edit and Delete. */
  items?: MenuProps['items'];
}

/** The header menu of a detail screen. */
export const RecordMenu = ({
  title,
  onEdit,
  onDelete,
  items = [],
}: RecordMenuProps): ReactNode => (
  <MenuButton
    title={title}
    items={[
      { icon: Pencil, title: commonMessages.edit, onPress: onEdit },
      ...items,
      {
        icon: Trash,
        title: commonMessages.delete,
        isDestructive: true,
        onPress: onDelete,
      },
    ]}
  />
);
