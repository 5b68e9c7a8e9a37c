import type { Punch } from '@paband/core/api/punches';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Row';
import { Sheet } from '../../components/modals/Sheet';
import { Text } from '../../components/texts/Text';
import { useQueue } from '../../services/queue/device-queue';
import { isWaiting } from '../../services/queue/entries';
import { useSyncStatus } from '../../services/sync/device-sync';
import { RADIUS, SPACE } from '../../themes/theme';
import { PendingList } from './PendingList';

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.pill, justifyContent: 'center' },
  pill: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  count: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
  },
});

/** Counts what this device has yet to send, or else what was turned down. Hidden at zero. */
export function PendingPill({ rejected = [] }: { rejected?: Punch[] }): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const { entries, unreadable } = useQueue();
  const sending = useSyncStatus(status => status.sending);
  const waiting = entries.filter(isWaiting);
  const refused = entries
    .filter(entry => entry.kind === 'correction')
    .filter(({ refusal }) => refusal);

  const pending = waiting.length + unreadable;
  const count = pending || rejected.length + refused.length;
  const label = t(pending > 0 ? 'common:syncState.pending' : 'common:syncState.rejected');
  const color = pending > 0 ? colors.warning : colors.danger;

  return (
    <>
      {count > 0 && (
        <Touchable
          aria-label={`${count} ${label}`}
          onPress={() => setOpen(true)}
          style={styles.target}
        >
          <Row style={[styles.pill, { backgroundColor: colors.card, borderColor: color }]}>
            {sending && waiting.length > 0 ? (
              <ActivityIndicator aria-hidden color={color} />
            ) : (
              <View style={[styles.count, { backgroundColor: color }]}>
                <Text variant="caption" weight="bold" color="page" align="center">
                  {count}
                </Text>
              </View>
            )}
            <Text variant="caption" weight="medium">
              {label}
            </Text>
          </Row>
        </Touchable>
      )}
      <Sheet open={open} title={t('pending.title')} onClose={() => setOpen(false)}>
        <PendingList {...{ waiting, rejected, refused, unreadable }} />
      </Sheet>
    </>
  );
}
