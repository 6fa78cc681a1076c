// What these fields hold while they are typed, and how that becomes core's input.
import {
  crew,
  dangerousGoods,
  driverIdNo,
  formatPlate,
  ministryCode,
  ministryId,
  optionalTyped,
  plate,
  reportedLoad,
  says,
  type GoodsKind,
  type ReportedLoad,
  type ShownCrew,
  type ShownLoad,
  type Text,
} from '@freight-match/core';
import * as z from 'zod';

export const typedCrew = crew.extend({
  secondDriverIdNo: optionalTyped(driverIdNo),
  trailerPlate: optionalTyped(plate),
});
export type TypedCrew = z.input<typeof typedCrew>;

/** Blank when given nothing. */
export const crewToType = (known?: ShownCrew | null): TypedCrew => ({
  driverIdNo: known?.driverIdNo ?? '',
  driverName: known?.driverName ?? '',
  secondDriverIdNo: known?.secondDriverIdNo ?? '',
  secondDriverName: known?.secondDriverName ?? '',
  trailerPlate: formatPlate(known?.trailerPlate ?? ''),
});

export const typedGoods = z.object({
  goodsKindId: optionalTyped(ministryId),
  perishableKindId: optionalTyped(ministryId),
  goodsNote: reportedLoad.shape.goodsNote,
  dangerous: z.object({
    unId: optionalTyped(ministryId),
    carriageMode: optionalTyped(ministryCode),
    exemption: optionalTyped(ministryCode),
  }),
});
export type TypedGoods = z.input<typeof typedGoods>;
type Goods = z.output<typeof typedGoods>;

/** Blank when given nothing. */
export const goodsToType = (known: Partial<Pick<ShownLoad, keyof Goods>> = {}): TypedGoods => ({
  goodsKindId: known.goodsKindId ?? '',
  perishableKindId: known.perishableKindId ?? '',
  goodsNote: known.goodsNote ?? '',
  dangerous: {
    unId: known.dangerous?.unId ?? '',
    carriageMode: known.dangerous?.carriageMode ?? '',
    exemption: known.dangerous?.exemption ?? '',
  },
});

const needed = { tr: 'Bu yük cinsi için gerekli.', en: 'This kind of goods needs it.' };
const kindNeeded = { tr: 'Yükün cinsini seçin.', en: 'Choose the kind of goods.' };

type WithDetails<Output> = Omit<Output, 'dangerous'> & Pick<ReportedLoad, 'dangerous'>;

/** Finishes a schema that has the fields of `typedGoods`, with what the chosen kind demands. */
export function askingOfKind<Output extends Goods, Input>(
  schema: z.ZodType<Output, Input>,
  kinds: readonly GoodsKind[],
): z.ZodType<WithDetails<Output>, Input> {
  const kindOf = (goods: Goods): GoodsKind | undefined =>
    kinds.find(({ id }) => id === goods.goodsKindId);
  const isDangerous = (goods: Goods): boolean =>
    Boolean(kindOf(goods)?.dangerous || goods.dangerous.unId);
  // Also beside other errors, so that one press of the button shows all that is missing.
  const demand = (
    isMet: (goods: Goods) => unknown,
    text: Text,
    ...path: string[]
  ): z.core.$ZodCheck<Goods> => z.refine(isMet, { ...says(text, ...path), when: () => true });

  return schema
    .check(
      demand((goods) => kinds.length === 0 || goods.goodsKindId, kindNeeded, 'goodsKindId'),
      demand(
        (goods) => !kindOf(goods)?.perishable || goods.perishableKindId,
        needed,
        'perishableKindId',
      ),
      demand((goods) => !kindOf(goods)?.needsNote || goods.goodsNote, needed, 'goodsNote'),
      ...(['unId', 'carriageMode'] as const).map((detail) =>
        demand(
          (goods) => !isDangerous(goods) || goods.dangerous[detail],
          needed,
          'dangerous',
          detail,
        ),
      ),
    )
    .transform((goods) => ({
      ...goods,
      dangerous: dangerousGoods.safeParse(goods.dangerous).data ?? null,
    }));
}
