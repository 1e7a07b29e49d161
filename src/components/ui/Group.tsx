import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Column } from './Box';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

/** A labelled card of `ListRow`s, as Settings is made of. */
export function Group({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      {title !== undefined && <SectionLabel flush title={title} />}
      <Card padX={undefined} padY={undefined}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, at) => (
            <Fragment key={row.key}>
              {at > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Column>
  );
}
