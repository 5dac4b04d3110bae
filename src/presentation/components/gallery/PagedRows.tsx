import { useState, type ReactNode } from 'react';
import { galleryMessages } from '../../i18n/galleryMessages';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';

const PAGE_SIZE = 20;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item) => ReactNode;
}

/** Bounds the rows of a sheet, whose content is not virtualised. */
export const PagedRows = <Item,>({
  items,
  renderRow,
}: PagedRowsProps<Item>): ReactNode => {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, rowCount).map(renderRow)}</RowGroup>
      {items.length > rowCount && (
        <Button
          label={galleryMessages.showMore}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};
