import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SIZE } from '../themes/theme';
import { BarItem } from './BarItem';
import { SiteMapContext } from './contexts';

const Bar = styled.View<{ $inset: number }>`
  background-color: ${({ theme }) => theme.colors.bar};
  border-color: ${({ theme }) => theme.colors.barEdge};
  border-top-width: 1px;
  flex-direction: row;
  height: ${({ $inset }) => SIZE.bar + $inset}px;
  padding-bottom: ${({ $inset }) => $inset}px;
`;

const Raised = styled.View`
  margin-top: -24px;
`;

export function PlainBar({ current }: { current?: string }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { bar, punchDisc: Disc } = use(SiteMapContext);
  const items = bar.map(screen => (
    <BarItem key={screen.name} screen={screen} current={screen.name === current} />
  ));
  const half = Math.ceil(items.length / 2);
  return (
    <Bar role="navigation" aria-label={t('menu.label')} $inset={bottom}>
      {items.slice(0, half)}
      {Disc && (
        <Raised>
          <Disc />
        </Raised>
      )}
      {items.slice(half)}
    </Bar>
  );
}
