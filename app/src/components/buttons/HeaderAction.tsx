import type { ReactElement } from 'react';
import { useWide } from '../../hooks/useWide';
import { type Action, Button } from './Button';
import { IconButton } from './IconButton';

/** A labelled button where there is room, and its icon alone on a phone. */
export function HeaderAction({
  primary,
  ...action
}: Required<Action> & { primary?: boolean }): ReactElement {
  if (useWide()) return <Button compact variant={primary ? 'primary' : 'secondary'} {...action} />;
  return primary ? (
    <IconButton fill="accent" color="onAccent" {...action} />
  ) : (
    <IconButton {...action} />
  );
}
