import CalendarDays from 'lucide-react-native/icons/calendar-days';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '../../components/cards/ShortcutTile';
import { Grid } from '../../components/layout/Grid';
import { go } from '../../navigation/go';

const TILES = [
  ['MyShifts', CalendarDays],
  ['Leave', TreePalm],
  ['MyPayslips', ReceiptText],
  ['MyBadge', QrCode],
] as const;

export const Shortcuts = memo(function Shortcuts(): ReactElement {
  const { t } = useTranslation('clock');
  return (
    <Grid minWidth={64} gap="sm">
      {TILES.map(([name, icon]) => (
        <ShortcutTile
          key={name}
          icon={icon}
          label={t(`tiles.${name}`)}
          onPress={() => go.to(name)}
        />
      ))}
    </Grid>
  );
});
