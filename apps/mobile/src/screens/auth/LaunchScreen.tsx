import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Mark } from '../../brand/Mark';
import { colors, mapSizes, size, space } from '../../theme';
import { Button, Spinner, Stack, Text } from '../../ui';

interface Props {
  /** False until the font is there. */
  named: boolean;
  /** Given when the account could not be loaded. */
  onRetry?: () => unknown;
}

export function LaunchScreen({ named, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack
      grow
      align="center"
      justify="center"
      gap="xxl"
      padding="xxl"
      testID="launch-screen"
      style={styles.page}
    >
      <StatusBar style="light" />
      <Mark side={mapSizes.badge} look="disc" />
      <Text variant="section" color="onDark" heading={1} style={styles.name}>
        {named ? t('common.appName').toUpperCase() : ' '}
      </Text>
      {onRetry ? (
        <Stack gap="lg" style={styles.retry}>
          <Text color="onDark" align="center" role="alert">
            {t('common.failure.network')}
          </Text>
          <Button
            variant="soft"
            label={t('common.retry')}
            testID="launch-retry"
            onPress={onRetry}
          />
        </Stack>
      ) : (
        <Spinner inline color="onDark" />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.action },
  name: { letterSpacing: space.xs },
  retry: { maxWidth: size.caption },
});
