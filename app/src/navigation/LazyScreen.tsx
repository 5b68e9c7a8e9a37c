import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { ErrorState } from '../components/feedback/ErrorState';
import { Loading } from '../components/feedback/Loading';
import { Page } from '../components/layout/Page';
import type { ScreenDefinition } from './model';

type Outcome = { Screen: ComponentType } | { error: unknown };

interface Props {
  screen: ScreenDefinition;
  params?: object;
}

/** Another record in the path is another screen, whose state starts afresh. */
function subjectOf({ path }: ScreenDefinition, params: object = {}): string {
  return Object.entries(params)
    .filter(([name]) => path.includes(`:${name}`))
    .join();
}

/** React.lazy would hold each screen back for 300 ms, and remember a failed download for good. */
export function LazyScreen({ screen, params }: Props): ReactElement {
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    if (outcome) return;
    screen.load().then(
      // Each definition has already tied its component's props to its parameters.
      Screen => setOutcome({ Screen: Screen as ComponentType }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [screen, outcome]);

  if (outcome && 'Screen' in outcome)
    return <outcome.Screen key={subjectOf(screen, params)} {...params} />;
  if (!outcome) return <Loading />;
  return (
    <Page>
      <ErrorState error={outcome.error} onRetry={() => setOutcome(undefined)} />
    </Page>
  );
}
