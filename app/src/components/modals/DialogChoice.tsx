import type { ReactElement } from 'react';
import type { Action } from '../buttons/Button';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

/** One of a dialog's stacked choices, with what it leads to on a second line. */
export function DialogChoice({
  label,
  consequence,
  ...rest
}: Action & { consequence?: string }): ReactElement {
  return (
    <ListCard>
      <ListRow title={label} subtitle={consequence} {...rest} />
    </ListCard>
  );
}
