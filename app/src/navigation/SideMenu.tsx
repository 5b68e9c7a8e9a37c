import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Icon } from '../components/icons/Icon';
import { Logo } from '../components/icons/Logo';
import { Row } from '../components/layout/Row';
import { Stack } from '../components/layout/Stack';
import { Text } from '../components/texts/Text';
import { tint } from '../themes/colors';
import { RADIUS, SIZE, SPACE } from '../themes/theme';
import { SiteMapContext } from './contexts';
import { groupMenu } from './menu-groups';
import { MenuLink } from './MenuLink';
import type { MenuScreen } from './model';
import { useEntryInView } from './useEntryInView';

const styles = StyleSheet.create({
  menu: { borderEndWidth: 1, width: SIZE.sideMenu },
  groups: { gap: SPACE.sm, padding: SPACE.md },
  group: { paddingBottom: SPACE.xs, paddingHorizontal: SPACE.md },
  entry: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  title: { flex: 1 },
});

function Entry({ screen, current }: { screen: MenuScreen; current: boolean }): ReactElement {
  const { colors } = useTheme();
  const { icon, badge: Badge } = screen.menu;
  return (
    <MenuLink
      to={screen.name}
      current={current}
      style={[styles.entry, current && { backgroundColor: tint(colors.accent) }]}
    >
      <Icon icon={icon} color={current ? 'success' : 'muted'} />
      <Text
        weight={current ? 'bold' : 'medium'}
        color={current ? 'success' : 'text'}
        style={styles.title}
      >
        {screen.title()}
      </Text>
      {Badge && <Badge />}
    </MenuLink>
  );
}

export function SideMenu({ current }: { current?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { menu } = use(SiteMapContext);
  const { scroller, content, entry } = useEntryInView(current);
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('menu.label')}
      edges={['top', 'bottom']}
      style={[styles.menu, { backgroundColor: colors.bar, borderColor: colors.barEdge }]}
    >
      <Row padding="md" gap="xs">
        <Logo size={44} />
        <Text variant="title">{t('name')}</Text>
      </Row>
      <ScrollView persistentScrollbar {...scroller}>
        <View ref={content} style={styles.groups}>
          {groupMenu(menu).map(({ group, screens }) => (
            <Stack key={group} gap="none">
              <Text variant="caption" color="muted" style={styles.group}>
                {t(`menu.group.${group}`)}
              </Text>
              {screens.map(screen => (
                <View key={screen.name} ref={screen.name === current ? entry : null}>
                  <Entry screen={screen} current={screen.name === current} />
                </View>
              ))}
            </Stack>
          ))}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}
