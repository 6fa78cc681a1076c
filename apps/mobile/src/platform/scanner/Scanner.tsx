import { CameraView, useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { colors, radius, stroke } from '../../theme';
import { Button, EmptyState, Spinner } from '../../ui';
import { prepareDecoder } from './decoder';

interface ScannerProps {
  /** Called once for each different QR, however long it stays in view. */
  onRead: (text: string) => void;
}

/** A viewfinder that fills its parent, and asks for the camera on first use. */
export function Scanner({ onRead }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const [permission, ask, check] = useCameraPermissions({ request: true, get: false });
  const [decoder, setDecoder] = useState<'preparing' | 'ready' | 'broken'>('preparing');
  // The camera reports a code on every frame, and one wrong QR would spend all five tries.
  const read = useRef(new Set<string>());

  useEffect(() => {
    prepareDecoder().then(
      () => setDecoder('ready'),
      () => setDecoder('broken'),
    );
  }, []);

  const isDenied = permission?.granted === false;
  useEffect(() => {
    if (!isDenied) return;
    const backFromSettings = AppState.addEventListener('change', () => void check());
    return () => backFromSettings.remove();
  }, [isDenied, check]);

  if (isDenied) {
    const needsSettings = !permission.canAskAgain && Platform.OS !== 'web';
    return (
      <EmptyState
        testID="scanner-denied"
        icon={CameraOff}
        title={t('shipments.scanner.deniedTitle')}
        caption={t('shipments.scanner.denied')}
      >
        <Button
          variant="second"
          label={t(needsSettings ? 'shipments.scanner.settings' : 'shipments.scanner.allow')}
          testID="scanner-allow"
          onPress={needsSettings ? () => Linking.openSettings() : ask}
        />
      </EmptyState>
    );
  }
  if (decoder === 'broken')
    return (
      <EmptyState
        testID="scanner-broken"
        icon={CameraOff}
        title={t('shipments.scanner.brokenTitle')}
        caption={t('shipments.scanner.broken')}
      />
    );
  if (!permission || decoder === 'preparing') return <Spinner />;

  return (
    <View style={styles.viewfinder}>
      <CameraView
        testID="scanner-camera"
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onMountError={() => setDecoder('broken')}
        onBarcodeScanned={({ data }) => {
          if (read.current.has(data)) return;
          read.current.add(data);
          onRead(data);
        }}
      />
      <View style={styles.frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.ink,
  },
  frame: {
    width: '70%',
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: stroke.active,
    borderColor: colors.onDark,
  },
});
