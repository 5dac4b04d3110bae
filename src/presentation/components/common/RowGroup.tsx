import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. A child must not render null: omit it instead. */
export const RowGroup = ({ children }: PropsWithChildren): ReactNode => {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card hasPadding={false}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
};
