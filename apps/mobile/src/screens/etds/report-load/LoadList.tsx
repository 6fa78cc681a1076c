import {
  codeListRoutes,
  MAX_LOADS_PER_REPORT,
  type EtdsReport,
  type ShownLoad,
} from '@freight-match/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../forms';
import { useQuery } from '../../../store';
import { Button, confirm, IconButton, Menu, MenuItem, Notice, Row, Section } from '../../../ui';
import { LoadFields, OwnTimes } from './LoadFields';
import { dotted, endLabel, fromTo } from './summaries';
import { blankLoad, type ReportForm, type TypedLoad } from './typed-report';

interface LoadListProps {
  form: ReportForm;
  edited: EtdsReport | undefined;
  /** Even a lone load starts folded. */
  folded: boolean;
}

export function LoadList({ form, edited, folded }: LoadListProps): ReactNode {
  const { t } = useTranslation();
  const loads = useFieldArray({ control: form.control, name: 'loads', keyName: 'key' });
  return (
    <>
      {loads.fields.map(({ key, id }, at) => (
        <Load
          key={key}
          form={form}
          at={at}
          isAlone={loads.fields.length === 1}
          folded={folded || loads.fields.length > 1}
          saved={edited?.payload.loads.find((load) => load.id === id)}
          onRemove={() => loads.remove(at)}
        />
      ))}
      {loads.fields.length < MAX_LOADS_PER_REPORT && (
        <Button
          variant="soft"
          icon={Plus}
          label={t('reportForm.addLoad')}
          testID="add-load"
          onPress={() => loads.append(blankLoad())}
        />
      )}
    </>
  );
}

interface LoadProps {
  form: ReportForm;
  at: number;
  isAlone: boolean;
  folded: boolean;
  /** This load as the server has it. */
  saved: ShownLoad | undefined;
  onRemove: () => void;
}

/** A finished load is folded into a line and its weight, and unfolds when something is wrong. */
function Load({ form, at, isAlone, folded, saved, onRemove }: LoadProps): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control, name: `loads.${at}` });
  const typed = (): TypedLoad => form.getValues(`loads.${at}`);
  const [isOpen, setOpen] = useState(() => !(folded && typed().weightKg) || Boolean(saved?.error));
  const mustBeOpen = Object.keys(errors.loads?.[at] ?? {}).some((name) => name !== 'weightKg');
  if (mustBeOpen && !isOpen) setOpen(true);
  const number = at + 1;

  async function remove(): Promise<void> {
    const isBlank = JSON.stringify(typed()) === JSON.stringify(blankLoad());
    const question = {
      title: t('reportForm.removeLoadTitle', { number }),
      message: saved?.filed ? t('reportForm.removeFiledLoad') : undefined,
      confirmLabel: t('reportForm.removeLoad', { number }),
      danger: true,
    };
    if (isBlank || (await confirm(question))) onRemove();
  }

  return (
    <Section
      title={isAlone ? t('reportForm.onlyLoad') : t('reportForm.load', { number })}
      testID={`load-${at}`}
      action={
        !isAlone && (
          <Row>
            {isOpen && !mustBeOpen && (
              <IconButton
                icon={ChevronUp}
                label={t('reportForm.foldLoad', { number })}
                testID={`load-${at}-fold`}
                onPress={() => setOpen(false)}
              />
            )}
            <IconButton
              icon={Trash}
              label={t('reportForm.removeLoad', { number })}
              testID={`load-${at}-remove`}
              onPress={remove}
            />
          </Row>
        )
      }
    >
      {saved?.error ? (
        <Notice
          tone="danger"
          title={t('reportForm.loadRefused')}
          text={saved.error}
          testID={`load-${at}-refusal`}
        />
      ) : null}
      {isOpen ? (
        <LoadFields form={form} at={at} />
      ) : (
        <LoadLine load={typed()} testID={`load-${at}-unfold`} onPress={() => setOpen(true)} />
      )}
      <AmountField
        kind="kg"
        control={form.control}
        name={`loads.${at}.weightKg`}
        label={t('reportForm.weight')}
        testID={`load-${at}-weight`}
      />
      {isOpen && <OwnTimes form={form} at={at} />}
    </Section>
  );
}

interface LoadLineProps {
  load: TypedLoad;
  testID: string;
  onPress: () => void;
}

function LoadLine({ load, ...row }: LoadLineProps): ReactNode {
  const { t } = useTranslation();
  const { sender, receiver, origin, destination, goodsKindId } = load;
  const kinds = useQuery(codeListRoutes.all, {}).data?.goodsKinds;
  const lane = fromTo(origin ? endLabel(origin) : '', destination ? endLabel(destination) : '');
  const kind = kinds?.find(({ id }) => id === goodsKindId);
  return (
    <Menu>
      <MenuItem
        {...row}
        label={lane || t('reportForm.emptyLoad')}
        caption={dotted(fromTo(sender.name, receiver.name), kind?.name)}
      />
    </Menu>
  );
}
