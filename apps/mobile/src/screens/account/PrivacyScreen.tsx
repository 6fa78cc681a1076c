import { ERASED_WITHIN_DAYS } from '@freight-match/core';
import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Row, Screen, Text } from '../../ui';
import { Paragraph } from './Paragraph';

const kinds = [
  { kind: 'details', icon: IdCard },
  { kind: 'location', icon: MapPin },
  { kind: 'photos', icon: Camera },
  { kind: 'crashes', icon: Bug },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="privacy-screen" title={t('accounts.privacy.title')}>
      {kinds.map(({ kind, icon }) => (
        <Card key={kind}>
          <Row gap="md">
            <IconTile icon={icon} />
            <Text variant="cardTitle" heading={2}>
              {t(`accounts.privacy.${kind}.title`)}
            </Text>
          </Row>
          <Text>{t(`accounts.privacy.${kind}.what`)}</Text>
          <Paragraph title={t('accounts.privacy.why')} text={t(`accounts.privacy.${kind}.why`)} />
          <Paragraph
            title={t('accounts.privacy.howLong')}
            text={t(`accounts.privacy.${kind}.howLong`, { days: ERASED_WITHIN_DAYS })}
          />
        </Card>
      ))}
    </Screen>
  );
}
