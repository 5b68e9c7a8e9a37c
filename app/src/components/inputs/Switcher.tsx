import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { RADIUS } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

const Rail = styled.View`
  align-items: center;
  background-color: ${({ theme }) => theme.colors.quietCard};
  border-radius: ${RADIUS.card}px;
  flex-direction: row;
  padding: 3px;
`;

interface Props {
  title: string;
  subtitle?: string;
  onStep: (step: -1 | 1) => void;
  atStart?: boolean;
  atEnd?: boolean;
}

/** Steps through periods, weeks or days. */
export function Switcher({ title, subtitle, onStep, atStart, atEnd }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Rail>
      <IconButton
        icon={ChevronLeft}
        directional
        label={t('action.previous')}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <Stack grow gap="none" aria-live="polite">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" align="center">
            {subtitle}
          </Text>
        )}
      </Stack>
      <IconButton
        icon={ChevronRight}
        directional
        label={t('action.next')}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Rail>
  );
}
