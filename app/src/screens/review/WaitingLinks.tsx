import { getReviewCounts } from '@paband/core/api/review';
import FilePen from 'lucide-react-native/icons/file-pen';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Grid } from '../../components/layout/Grid';
import { ListRow } from '../../components/lists/ListRow';
import { useApiQuery } from '../../hooks/useApiQuery';
import { go } from '../../navigation/go';
import { useLiveRefresh } from './useLiveRefresh';

const LINKS = [
  { of: 'punches', screen: 'Review', icon: ShieldAlert },
  { of: 'corrections', screen: 'Corrections', icon: FilePen },
] as const;

/** What waits for the viewer's decision, one tap from deciding it. */
export function WaitingLinks(): ReactElement | null {
  const { t } = useTranslation('review');
  const counts = useApiQuery(getReviewCounts, {}, useLiveRefresh()).data;
  const links = LINKS.filter(({ of }) => counts?.[of]);
  if (!counts || links.length === 0) return null;
  return (
    <Grid minWidth={280} gap="sm">
      {links.map(({ of, screen, icon }) => (
        <Card key={of} quiet padding="none" stripe="warning">
          <ListRow
            icon={icon}
            title={t(`board.waiting.${of}`, { count: counts[of] })}
            onPress={() => go.to(screen)}
          />
        </Card>
      ))}
    </Grid>
  );
}
