import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/layout/Page';
import { Section } from '../components/layout/Section';
import { ListCard } from '../components/lists/ListCard';
import { ListRow } from '../components/lists/ListRow';
import { SiteMapContext } from './contexts';
import { openScreen } from './go';
import { groupMenu } from './menu-groups';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { bar, menu } = use(SiteMapContext);
  return (
    <Page>
      {groupMenu(menu.filter(screen => !bar.includes(screen))).map(({ group, screens }) => (
        <Section key={group} title={t(`menu.group.${group}`)}>
          <ListCard>
            {screens.map(({ name, title, menu: { icon, badge: Badge } }) => (
              <ListRow
                key={name}
                role="link"
                icon={icon}
                title={title()}
                trailing={Badge && <Badge />}
                onPress={() => openScreen(name)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Page>
  );
}
