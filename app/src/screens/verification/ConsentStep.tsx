import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Toggle } from '../../components/inputs/Toggle';
import { Section } from '../../components/layout/Section';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { inWords } from '../../i18n/error-text';

interface Props {
  name: string;
  kind: BiometricKind;
  onAgreed: () => void;
}

export function ConsentStep({ name, kind, onAgreed }: Props): ReactElement {
  const { t } = useTranslation('verification');
  const [agreed, setAgreed] = useState(false);
  const [tried, setTried] = useState(false);
  return (
    <>
      <Section title={t('consent.title')} hint={t('consent.hint', { name })}>
        <ListCard>
          <ListRow
            icon={kind === 'face' ? ScanFace : Mic}
            title={t('consent.takenTitle')}
            subtitle={t(`${kind}.taken`)}
          />
          <ListRow icon={Lock} title={t('consent.keptTitle')} subtitle={t('consent.kept')} />
          <ListRow icon={Eye} title={t('consent.seenTitle')} subtitle={t(`${kind}.seen`)} />
          <ListRow icon={Undo2} title={t('consent.endTitle')} subtitle={t('consent.end')} />
        </ListCard>
      </Section>
      <Toggle
        kind="checkbox"
        label={t('consent.agrees', { name })}
        value={agreed}
        onChange={setAgreed}
        error={tried && !agreed ? inWords('consent_required') : undefined}
      />
      <Button label={t(`${kind}.start`)} onPress={agreed ? onAgreed : () => setTried(true)} />
    </>
  );
}
