import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/commonMessages';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuProps } from './MenuSheet';

interface MenuButtonProps extends MenuProps {
  label?: string;
}

export const MenuButton = ({
  label = commonMessages.moreActions,
  ...menuProps
}: MenuButtonProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menuProps} onClose={() => setIsOpen(false)} />}
    </>
  );
};
