import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { size } from '../theme';
import { Button } from './Button';
import { Dialog, Layer } from './Dialog';
import { Stack } from './Stack';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: "Cancel the load", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Asked = Question & { resolve: (agreed: boolean) => void };

// The newest host asks, because iOS shows a modal only from inside the one already open.
const hosts: ((asked: Asked) => void)[] = [];

/** Asks before an action. `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const ask = hosts.at(-1);
    if (ask) ask({ ...question, resolve });
    else reject(new Error('confirm() needs <Overlays /> at the root of the app'));
  });
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    hosts.push(setAsked);
    return () => void hosts.splice(hosts.indexOf(setAsked), 1);
  }, []);
  // A question that is replaced, or whose host goes away, was not agreed to.
  useEffect(() => () => asked?.resolve(false), [asked]);
  if (!asked) return null;

  const answer = (agreed: boolean) => (): void => {
    asked.resolve(agreed);
    setAsked(undefined);
  };
  return (
    <Layer label={asked.title} onClose={answer(false)}>
      <Dialog maxWidth={size.dialog} onClose={answer(false)}>
        <ScrollView>
          <Stack padding="xxl" gap="sm" testID="confirm-dialog">
            <Text variant="section" heading={2}>
              {asked.title}
            </Text>
            {asked.message !== undefined && <Text color="secondary">{asked.message}</Text>}
            <Stack />
            <Button
              variant={asked.danger ? 'danger' : 'main'}
              label={asked.confirmLabel}
              testID="confirm-yes"
              onPress={answer(true)}
            />
            <Button
              variant="soft"
              label={asked.cancelLabel ?? t('ui.cancel')}
              testID="confirm-no"
              onPress={answer(false)}
            />
          </Stack>
        </ScrollView>
      </Dialog>
    </Layer>
  );
}
