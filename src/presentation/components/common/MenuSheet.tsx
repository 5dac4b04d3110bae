import type { ReactNode } from 'react';
import { CardRow, type CardRowProps } from './CardRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { useCloseOnRouteChange } from '../../hooks/useCloseOnRouteChange';

interface MenuItem extends CardRowProps {
  onPress: () => void;
}

export interface MenuProps {
  title: string;
  /** A false item is omitted. */
  items: (MenuItem | false)[];
}

/** A sheet of actions or options that closes when one is pressed. */
export const MenuSheet = ({
  title,
  items,
  onClose,
}: MenuProps & { onClose: () => void }): ReactNode => {
  useCloseOnRouteChange(onClose);

  const handlePress = (item: MenuItem): void => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(
          (item, index) =>
            item && (
              <CardRow
                key={index}
                hasChevron={false}
                {...item}
                onPress={() => handlePress(item)}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
};
