import { shareLinkRoutes, type ShareLink } from '@freight-match/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import LinkIcon from 'lucide-react-native/icons/link';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { appLink } from '../../api/address';
import { useAction, useQuery } from '../../store';
import { Button, Card, Checkbox, Grid, Link, Loaded, Notice, Stack, Text, toast } from '../../ui';
import { usePressAction } from '../use-press-action';

export const SHARED_TRIP_PATH = 'follow/:token';

const canShare = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

function NewLink({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const create = useAction(shareLinkRoutes.create);
  const [withCode, setWithCode] = useState(false);
  return (
    <>
      <Checkbox
        label={t('shipments.share.withCode')}
        testID="share-with-code"
        value={withCode}
        onChange={setWithCode}
      />
      <Button
        needsConnection
        variant="second"
        icon={LinkIcon}
        label={t('shipments.share.create')}
        testID="share-create"
        busy={create.isBusy}
        onPress={() => create.run({ params: { id }, body: { withCode } })}
      />
    </>
  );
}

function OpenLink({ id, link: { token, withCode } }: { id: string; link: ShareLink }): ReactNode {
  const { t } = useTranslation();
  const revoke = usePressAction({
    route: shareLinkRoutes.revoke,
    input: { params: { id } },
    question: {
      danger: true,
      title: t('shipments.share.revokeTitle'),
      message: t(withCode ? 'shipments.share.revokeWithCode' : 'shipments.share.revokeMessage'),
      confirmLabel: t('shipments.share.revoke'),
    },
  });
  const link = appLink(SHARED_TRIP_PATH.replace(':token', token));

  async function copy(): Promise<void> {
    if (await setStringAsync(link)) toast.success(t('shipments.share.copied'));
    else toast.error(t('shipments.share.notCopied'));
  }

  // Closing the browser's share sheet rejects, and is no failure.
  const share = (): Promise<unknown> =>
    Share.share({ message: t('shipments.share.message', { link }) }).catch(() => null);

  return (
    <>
      <Card tone="inset" padding="md">
        <Text variant="caption" color="ink" selectable testID="share-link">
          {link}
        </Text>
      </Card>
      {withCode ? (
        <Notice tone="warning" text={t('shipments.share.holdsCode')} />
      ) : (
        <Text variant="small">{t('shipments.share.holdsNoCode')}</Text>
      )}
      <Grid columns={canShare() ? 2 : 1} gap="sm">
        <Button
          compact
          variant="soft"
          icon={Copy}
          label={t('shipments.share.copy')}
          testID="share-copy"
          onPress={copy}
        />
        {canShare() && (
          <Button
            compact
            variant="second"
            icon={ShareIcon}
            label={t('shipments.share.send')}
            testID="share-send"
            onPress={share}
          />
        )}
      </Grid>
      <Link
        align="center"
        color="error"
        label={t('shipments.share.revoke')}
        testID="share-revoke"
        disabled={revoke.isBusy}
        onPress={revoke.press}
      />
    </>
  );
}

/** The owner's link for a recipient who has no account. */
export function ShareLinkCard({ shipmentId: id }: { shipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const shared = useQuery(shareLinkRoutes.show, { params: { id } });
  return (
    <Card testID="share-card">
      <Stack gap="xs">
        <Text variant="cardTitle" heading={2}>
          {t('shipments.share.title')}
        </Text>
        <Text variant="caption">{t('shipments.share.about')}</Text>
      </Stack>
      <Loaded query={shared}>
        {({ link }) => (link ? <OpenLink id={id} link={link} /> : <NewLink id={id} />)}
      </Loaded>
    </Card>
  );
}
