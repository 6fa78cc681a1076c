import { deletedUserName, formatPhone, type Shipment } from '@freight-match/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useText } from '../../i18n';
import { useUser } from '../../store';
import { Avatar, Card, Divider, IconButton, Row, Stack, Text, toast } from '../../ui';

interface ContactProps {
  name: string;
  phone: string | null;
  about: string;
  testID: string;
}

function Contact({ name, phone, about, testID }: ContactProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" testID={testID}>
      <Avatar name={name} />
      <Stack gap="none" grow>
        <Text variant="small">{about}</Text>
        <Text variant="cardTitle">{name}</Text>
        {phone && (
          <Text variant="caption" selectable>
            {formatPhone(phone)}
          </Text>
        )}
      </Stack>
      {phone && (
        <IconButton
          icon={Phone}
          label={t('shipments.detail.call', { name })}
          testID={`${testID}-call`}
          onPress={() =>
            Linking.openURL(`tel:${phone}`).catch(() =>
              toast.error(t('shipments.detail.cannotCall')),
            )
          }
        />
      )}
    </Row>
  );
}

/** The other party of a shipment, and its recipient. */
export function Contacts({ shipment }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const text = useText();
  const other = useUser().role === 'cargo' ? 'carrier' : 'cargo';
  const { name, companyName, phone } = other === 'cargo' ? shipment.cargoOwner : shipment.carrier;
  const { recipient } = shipment.load;
  return (
    <Card>
      <Contact
        testID="other-party"
        name={name || text(deletedUserName)}
        phone={phone}
        about={[t(`common.roles.${other}`), companyName].filter(Boolean).join(' · ')}
      />
      {recipient && (
        <>
          <Divider />
          <Contact
            testID="recipient"
            name={recipient.name}
            phone={recipient.phone}
            about={t('loads.facts.recipient')}
          />
        </>
      )}
    </Card>
  );
}
