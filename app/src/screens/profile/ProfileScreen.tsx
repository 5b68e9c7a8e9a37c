import type { User } from '@paband/core/api/auth';
import { getCompany } from '@paband/core/api/company';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { RestartNotice } from '../../components/feedback/RestartNotice';
import { toast } from '../../components/feedback/toast';
import { Toggle } from '../../components/inputs/Toggle';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/texts/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useWide } from '../../hooks/useWide';
import { SiteMapContext } from '../../navigation/contexts';
import { go, openScreen } from '../../navigation/go';
import { buildSettings } from '../../services/config/build-settings';
import { setPreference, usePreferences } from '../../services/preferences/preferences';
import { useSession } from '../../services/session/session';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

function Identity({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const company = useApiQuery(getCompany).data?.name;
  const role = t(`common:role.${user.role}`);
  return (
    <Stack align="center" gap="sm">
      <Avatar name={user.name} size={112} ring="accent" />
      <Stack gap="none">
        <Text variant="title" heading={2} align="center">
          {user.name}
        </Text>
        <Text color="muted" align="center">
          {company ? t('roleAt', { role, company }) : role}
        </Text>
        {!!user.email && (
          <Text color="muted" align="center">
            {user.email}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

/** Stands in for the More tab, which an employee's bar has no room for. */
function OtherScreens(): ReactElement | null {
  const { bar, menu } = use(SiteMapContext);
  const wide = useWide();
  const others = menu.filter(screen => !bar.includes(screen) && screen.name !== 'Profile');
  if (wide || others.length === 0 || bar.some(({ name }) => name === 'More')) return null;
  return (
    <ListCard>
      {others.map(({ name, title, menu: { icon } }) => (
        <ListRow
          key={name}
          role="link"
          icon={icon}
          title={title()}
          onPress={() => openScreen(name)}
        />
      ))}
    </ListCard>
  );
}

export function ProfileScreen(): ReactElement | null {
  const { t } = useTranslation('profile');
  const user = useSession(state => state.session?.user);
  const scheme = usePreferences(state => state.scheme);
  if (!user) return null;
  return (
    <Page>
      <Identity user={user} />
      <OtherScreens />
      <RestartNotice />
      <ListCard>
        <Toggle
          inList
          icon={Moon}
          label={t('darkTheme')}
          value={scheme === 'dark'}
          onChange={dark =>
            void setPreference('scheme', dark ? 'dark' : 'light').catch(toast.failure)
          }
        />
        <LanguageRow />
        <ListRow
          role="link"
          icon={Lock}
          title={t('password.title')}
          onPress={() => go.to('Password')}
        />
        <ListRow
          role="link"
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => go.to('Privacy')}
        />
        <SignOutRow />
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: buildSettings.version })}
      </Text>
    </Page>
  );
}
