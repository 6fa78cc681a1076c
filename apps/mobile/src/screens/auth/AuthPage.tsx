import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Mark } from '../../brand/Mark';
import { chooseLanguage, useLanguage } from '../../i18n';
import { size, space } from '../../theme';
import { Link, Screen, Stack, Text } from '../../ui';
import { languageNames } from '../account/language-names';
import Languages from 'lucide-react-native/icons/languages';

interface Props {
  testID: string;
  title: string;
  line: string;
  children: ReactNode;
}

/** The frame of the screens that come before Home. */
export function AuthPage({ testID, title, line, children }: Props): ReactNode {
  const { t } = useTranslation();
  const other = useLanguage() === 'tr' ? 'en' : 'tr';
  return (
    <Screen testID={testID} width="narrow">
      <Stack align="end">
        <Link
          icon={Languages}
          color="secondary"
          label={languageNames[other]}
          testID="switch-language"
          onPress={() => chooseLanguage(other)}
        />
      </Stack>
      <Stack justify="center" gap="xxxl" style={{ flexGrow: 1, paddingHorizontal: space.sm }}>
        <Stack align="center" gap="sm">
          <Mark side={size.logo} />
          <Text variant="section">{t('common.appName')}</Text>
        </Stack>
        <Stack gap="lg">
          <Stack gap="xs">
            <Text variant="title" heading={1} testID="screen-title">
              {title}
            </Text>
            <Text color="secondary">{line}</Text>
          </Stack>
          {children}
        </Stack>
      </Stack>
    </Screen>
  );
}
