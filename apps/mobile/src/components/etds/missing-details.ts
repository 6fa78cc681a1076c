import {
  driverIdNo,
  optionalTyped,
  plate,
  properName,
  taxOrIdNo,
  type GoodsKind,
  type MissingDetail,
  type ShipmentDetails,
  type ShipmentReport,
} from '@freight-match/core';
import * as z from 'zod';
import { askingOfKind, goodsToType, typedGoods, type TypedGoods } from '../etds-fields/typed';

export interface TypedDetails extends TypedGoods {
  driverIdNo: string;
  driverName: string;
  trailerPlate: string;
  rememberCrew: boolean;
  receiverName: string;
  receiverTaxOrIdNo: string;
}

const goodsDetails: MissingDetail[] = ['goodsKindId', 'perishableKindId', 'dangerous'];

export const lacksGoods = (missing: readonly MissingDetail[]): boolean =>
  goodsDetails.some((detail) => missing.includes(detail));

export const detailsToType = ({ missing, draft }: ShipmentReport): TypedDetails => ({
  ...goodsToType(
    lacksGoods(missing) && !missing.includes('goodsKindId')
      ? { goodsKindId: draft.goodsKindId }
      : {},
  ),
  goodsNote: lacksGoods(missing) ? draft.goodsNote : '',
  driverIdNo: '',
  driverName: '',
  trailerPlate: '',
  rememberCrew: true,
  receiverName: draft.receiver.name ?? '',
  receiverTaxOrIdNo: '',
});

/** Demands what is missing, and leaves the rest unsaid so that the server's own values stand. */
export function typedDetails(
  missing: readonly MissingDetail[],
  kinds: readonly GoodsKind[],
): z.ZodType<ShipmentDetails, TypedDetails> {
  const unsaid = z.string().transform(() => undefined);
  const askedIf = (
    detail: MissingDetail,
    field: z.ZodType<string | undefined, string>,
  ): typeof field => (missing.includes(detail) ? field : unsaid);

  const fields = typedGoods.extend({
    driverIdNo: askedIf('driverIdNo', driverIdNo),
    driverName: askedIf('driverIdNo', optionalTyped(properName)),
    trailerPlate: askedIf('driverIdNo', optionalTyped(plate)),
    rememberCrew: z.boolean().transform((wanted) => wanted && missing.includes('driverIdNo')),
    receiverName: askedIf('receiverName', properName),
    receiverTaxOrIdNo: askedIf('receiverTaxOrIdNo', taxOrIdNo),
  });
  return askingOfKind(fields, lacksGoods(missing) ? kinds : []);
}
