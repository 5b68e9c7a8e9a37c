import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Icon } from '../components/icons/Icon';
import { Logo } from '../components/icons/Logo';
import { Row } from '../components/layout/Row';
import { Text } from '../components/texts/Text';
import { tint } from '../themes/colors';
import { RADIUS, SIZE, SPACE } from '../themes/theme';
import { BarItem } from './BarItem';
import { SiteMapContext } from './contexts';
import { groupMenu } from './menu-groups';
import { MenuLink } from './MenuLink';
import type { MenuScreen } from './model';
import { useEntryInView } from './useEntryInView';

const styles = StyleSheet.create({
  menu: { borderEndWidth: 1, width: SIZE.sideMenu },
  groups: { paddingHorizontal: SPACE.md },
  group: { borderTopWidth: 1, paddingVertical: 6 },
  foot: { borderTopWidth: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  abreast: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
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
  const edge = { borderColor: colors.barEdge };
  const settings = menu.filter(screen => screen.menu.group === 'settings');
  const FootEntry = settings.length > 1 ? BarItem : Entry;
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('menu.label')}
      edges={['top', 'bottom']}
      style={[styles.menu, edge, { backgroundColor: colors.bar }]}
    >
      <Row padding="md" gap="xs">
        <Logo size={44} />
        <Text variant="title">{t('name')}</Text>
      </Row>
      <ScrollView persistentScrollbar {...scroller}>
        <View ref={content} style={styles.groups}>
          {groupMenu(menu.filter(screen => !settings.includes(screen))).map(
            ({ group, screens }) => (
              <View
                key={group}
                role="group"
                aria-label={t(`menu.group.${group}`)}
                style={[styles.group, edge]}
              >
                {screens.map(screen => (
                  <View key={screen.name} ref={screen.name === current ? entry : null}>
                    <Entry screen={screen} current={screen.name === current} />
                  </View>
                ))}
              </View>
            ),
          )}
        </View>
      </ScrollView>
      <View style={[styles.foot, edge, FootEntry === BarItem && styles.abreast]}>
        {settings.map(screen => (
          <FootEntry key={screen.name} screen={screen} current={screen.name === current} />
        ))}
      </View>
    </SafeAreaView>
  );
}
