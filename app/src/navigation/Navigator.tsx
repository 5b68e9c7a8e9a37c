import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AREAS } from './areas';
import { type Audience, isFor, useAudiences } from './audience';
import { SiteMapContext } from './contexts';
import { navigationRef, openScreen } from './go';
import { Shell } from './Shell';
import { siteMapFor } from './site-map';

async function openLanding(viewer: readonly Audience[]): Promise<void> {
  const home = navigationRef.getCurrentRoute();
  const landing = AREAS.find(area => area.landing && isFor(viewer, area.landing))?.landing;
  if (!landing || home?.path) return;
  // Offline, home is as good a place to start as any.
  const name = await landing.choose().catch(() => undefined);
  const stillHome = navigationRef.isReady() && navigationRef.getCurrentRoute()?.key === home?.key;
  if (name && stillHome) openScreen(name);
}

export function Navigator(): ReactElement {
  // A change of language rebuilds the site map, and with it every title.
  useTranslation();
  const viewer = useAudiences();
  return (
    <SiteMapContext key={viewer.join()} value={siteMapFor(viewer, AREAS)}>
      <Shell onReady={() => void openLanding(viewer)} />
      {AREAS.map(
        ({ companion }, index) =>
          companion && isFor(viewer, companion) && <companion.component key={index} />,
      )}
    </SiteMapContext>
  );
}
