import { getCompany } from '@paband/core/api/company';
import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Banner } from '../../components/feedback/Banner';
import { type Glyph, Icon } from '../../components/icons/Icon';
import { Page } from '../../components/layout/Page';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSession } from '../../services/session/session';
import { ConsentSection } from './ConsentSection';

function Fact({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </Stack>
  );
}

interface HoldingProps {
  topic: 'details' | 'punches' | 'samples' | 'templates';
  icon: Glyph;
  kept: string;
}

function Holding({ topic, icon, kept }: HoldingProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Card gap="md">
      <Row gap="md">
        <Icon icon={icon} color="success" />
        <Text variant="heading" heading={2}>
          {t(`privacy.${topic}.title`)}
        </Text>
      </Row>
      <Text>{t(`privacy.${topic}.what`)}</Text>
      <Fact label={t('privacy.who')} text={t(`privacy.${topic}.who`)} />
      <Fact label={t('privacy.howLong')} text={kept} />
    </Card>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const company = useApiQuery(getCompany).data;
  const employeeId = useSession(state => state.session?.user?.employeeId);
  const retention = company
    ? t('privacy.kept.days', { days: company.retentionDays })
    : t('privacy.kept.asCompanySets');
  return (
    <Page>
      <Banner tone="success" icon={ShieldCheck} message={t('privacy.promise')} />
      {company?.mapEnabled && <Banner message={t('privacy.map')} />}
      <Holding topic="details" icon={IdCard} kept={t('privacy.kept.withCompany')} />
      <Holding topic="punches" icon={MapPin} kept={t('privacy.kept.withCompany')} />
      <Holding topic="samples" icon={Camera} kept={retention} />
      <Holding topic="templates" icon={ScanFace} kept={t('privacy.kept.withConsent')} />
      {!!employeeId && <ConsentSection employeeId={employeeId} />}
    </Page>
  );
}
