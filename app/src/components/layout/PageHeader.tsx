import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlacementContext } from '../../navigation/contexts';
import { go } from '../../navigation/go';
import { SPACE } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../texts/Text';
import { Row } from './Row';
import { Stack } from './Stack';

export interface PageHeaderProps {
  /** The screen's registered title unless given. Null when the content has a heading of its own. */
  title?: string | null;
  subtitle?: string;
  actions?: ReactNode;
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingVertical: SPACE.sm },
  back: { marginStart: -SPACE.md },
});

export function PageHeader({ title, subtitle, actions }: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const placement = use(PlacementContext);
  return (
    <Row gap="xs" style={styles.bar}>
      {placement.hasBack && (
        <View style={styles.back}>
          <IconButton
            icon={ArrowLeft}
            directional
            label={t('action.back')}
            onPress={() => go.back()}
          />
        </View>
      )}
      <Stack grow gap="none">
        {title !== null && (
          <Text variant="title" heading={1} numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title ?? placement.title}
          </Text>
        )}
        {!!subtitle && (
          <Text color="muted" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row>{actions}</Row>
    </Row>
  );
}
