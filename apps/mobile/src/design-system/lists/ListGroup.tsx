import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { YStack } from 'tamagui';
import { Card } from '../primitives/Card';
import { Divider } from './Divider';

interface ListGroupProps {
  /** Leaves out the card, for rows inside a sheet. */
  isFlat?: boolean;
  children: ReactNode;
}

/** A card of rows with a divider between each two children. */
export function ListGroup({ isFlat = false, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  const Container = isFlat ? YStack : Card;
  return (
    <Container py={0} gap={0}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Container>
  );
}
