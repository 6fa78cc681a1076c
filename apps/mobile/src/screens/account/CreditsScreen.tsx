import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, Menu, MenuItem, Screen } from '../../ui';

const sources = [
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org/' },
  { key: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com/' },
  { key: 'kgm', name: 'Karayolları Genel Müdürlüğü', url: 'https://www.kgm.gov.tr/' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="credits-screen" title={t('accounts.credits.title')}>
      <Menu>
        {sources.map(({ key, name, url }) => (
          <MenuItem
            key={key}
            label={name}
            caption={t(`accounts.credits.${key}`)}
            testID={`credit-${key.toLowerCase()}`}
            trailing={<Icon icon={ExternalLink} size="notice" color="control" />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Menu>
    </Screen>
  );
}
