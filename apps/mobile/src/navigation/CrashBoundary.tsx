import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { reportCrash } from '../platform/crash-reports';
import { Button, IconTile, Screen, Stack, Text } from '../ui';

interface Props {
  /** Takes the user away from the screen that crashed. */
  onLeave?: () => void;
  children: ReactNode;
}

/** Keeps one screen's crash from taking the app, and a trip's location sharing, with it. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash(error);
  }

  private readonly leave = (): void => {
    this.props.onLeave?.();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen testID="crashed-screen" width="narrow">
        <Stack grow justify="center" gap="xxl">
          <Stack align="center">
            <IconTile icon={TriangleAlert} scale="disc" />
            <Text variant="section" heading={1} align="center">
              {i18n.t('common.crashed.title')}
            </Text>
            <Text color="secondary" align="center">
              {i18n.t('common.crashed.message')}
            </Text>
          </Stack>
          <Button
            label={i18n.t('common.crashed.back')}
            testID="crashed-back"
            onPress={this.leave}
          />
        </Stack>
      </Screen>
    );
  }
}
