import { loadRoutes, MAX_LOAD_PHOTOS, type NewLoad } from '@freight-match/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { DefaultValues, FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, type ScrollView } from 'react-native';
import { useInviteAfterPosting } from '../../../components/availability/use-invite-after-posting';
import { usePhotoUpload } from '../../../components/photos/use-photo-upload';
import { useForm, useLeaveGuard } from '../../../forms';
import type { Navigation, ScreenProps } from '../../../navigation/types';
import { skipToken, useAction, useQuery } from '../../../store';
import { Button, Pending, ProgressBar, Screen, Stack, Tag, Text, toast } from '../../../ui';
import { CargoStep } from './CargoStep';
import {
  draftOf,
  draftSchema,
  fieldsOf,
  firstUnfinishedStep,
  newDraft,
  steps,
  type Draft,
  type Step,
} from './draft';
import { ReviewStep } from './ReviewStep';
import { SizeStep } from './SizeStep';
import { StopsStep } from './StopsStep';
import { VehicleStep } from './VehicleStep';

const stepFields = {
  cargo: CargoStep,
  stops: StopsStep,
  size: SizeStep,
  vehicle: VehicleStep,
  review: ReviewStep,
};

export function PostLoad({ route }: ScreenProps<'PostLoad'>): ReactNode {
  const { copyOf, prefill, inviteAvailabilityIds = [] } = route.params ?? {};
  const { t } = useTranslation();
  const original = useQuery(loadRoutes.get, copyOf ? { params: { id: copyOf } } : skipToken);
  if (copyOf && !original.data)
    return (
      <Screen title={t('loads.post.title')} testID="post-load-screen">
        <Pending query={original} />
      </Screen>
    );
  return (
    <Wizard
      key={copyOf}
      start={
        original.data ? draftOf(original.data, Date.now()) : newDraft(prefill ?? {}, Date.now())
      }
      isFilled={Boolean(copyOf ?? prefill)}
      invited={inviteAvailabilityIds}
    />
  );
}

interface WizardProps {
  start: DefaultValues<Draft>;
  /** Steps that are already answered are passed over. */
  isFilled: boolean;
  invited: string[];
}

function Wizard({ start, isFilled, invited }: WizardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const form = useForm(draftSchema, start);
  const leave = useLeaveGuard(form.formState.isDirty);
  const post = useAction(loadRoutes.post, { form });
  const invite = useInviteAfterPosting();
  const upload = usePhotoUpload(MAX_LOAD_PHOTOS, (url) =>
    form.setValue('photoUrls', [...(form.getValues('photoUrls') ?? []), url], {
      shouldDirty: true,
    }),
  );
  const scroller = useRef<ScrollView>(null);
  const [{ step, skips }, setPlace] = useState({
    step: firstUnfinishedStep(start),
    skips: isFilled,
  });
  const index = steps.indexOf(step);
  const previous = steps[index - 1];
  const following = steps[index + 1];

  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [step]);

  const isOnTop = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !previous || !isOnTop) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setPlace({ step: previous, skips: false });
      return true;
    });
    return () => listener.remove();
  }, [previous, isOnTop]);

  // The form rechecks by itself only after a submit, and steps are checked long before that.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback() {
          const wrong = fieldsOf(step).filter((name) => form.getFieldState(name).invalid);
          if (wrong.length > 0) void form.trigger(wrong);
        },
      }),
    [form, step],
  );

  async function advance(to: Step): Promise<void> {
    if (await form.trigger(fieldsOf(step), { shouldFocus: true }))
      setPlace({ step: skips ? firstUnfinishedStep(form.getValues()) : to, skips });
  }

  function showWrongStep(isWrong: (name: keyof Draft) => boolean): void {
    setPlace({ step: steps.find((each) => fieldsOf(each).some(isWrong)) ?? step, skips: true });
  }

  async function publish(body: NewLoad): Promise<void> {
    const posted = await post.run({ body });
    if (!posted.ok) return showWrongStep((name) => form.getFieldState(name).invalid);
    const { id } = posted.data;
    toast.success(t('loads.post.published'));
    if (invited.length > 0) await invite(id, invited);
    leave(() => navigation.replace('LoadDetail', { id }));
  }

  const refuse = (errors: FieldErrors<Draft>): void => showWrongStep((name) => name in errors);
  const Fields = stepFields[step];
  return (
    <Screen
      title={t('loads.post.title')}
      testID="post-load-screen"
      scrollRef={scroller}
      onBack={previous && (() => setPlace({ step: previous, skips: false }))}
      actions={<Tag label={`${index + 1} / ${steps.length}`} testID="post-load-step" />}
      pinned={
        <ProgressBar
          label={t('loads.post.progress', { step: index + 1, steps: steps.length })}
          value={(index + 1) / steps.length}
        />
      }
      footer={
        following ? (
          <Button
            label={t('loads.post.next')}
            testID="next-step"
            onPress={() => advance(following)}
          />
        ) : (
          <Button
            needsConnection
            label={t('loads.post.publish')}
            testID="publish-load"
            busy={form.formState.isSubmitting}
            reason={upload.isBusy ? t('photos.uploading') : undefined}
            onPress={form.handleSubmit(publish, refuse)}
          />
        )
      }
    >
      <Stack gap="xs" aria-live="polite">
        <Text variant="question" heading={2}>
          {t(`loads.post.${step}.question`)}
        </Text>
        <Text color="secondary">{t(`loads.post.${step}.help`)}</Text>
      </Stack>
      <Fields form={form} upload={upload} change={(to) => setPlace({ step: to, skips: true })} />
    </Screen>
  );
}
