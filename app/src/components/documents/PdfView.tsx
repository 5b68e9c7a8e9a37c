import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfPages } from '../../services/files/PdfPages';
import { Icon } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

/** Fills its parent. */
export function PdfView({ bytes, title }: { bytes: Uint8Array; title: string }): ReactElement {
  const { t } = useTranslation('device');
  const [unshowable, setUnshowable] = useState<Uint8Array>();

  if (unshowable !== bytes) {
    return <PdfPages bytes={bytes} title={title} onError={() => setUnshowable(bytes)} />;
  }
  return (
    <Stack grow align="center" justify="center" padding="xxl">
      <Icon icon={FileText} color="muted" size={40} />
      <Text color="muted" align="center">
        {t('pdf.unshowable')}
      </Text>
    </Stack>
  );
}
