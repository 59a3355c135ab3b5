import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import {Card} from '../base/Card';
import {Divider} from '../base/Divider';

/** A card with a divider between its rows. */
export function RowGroup({children}: PropsWithChildren) {
  return (
    <Card hasVerticalPadding={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
