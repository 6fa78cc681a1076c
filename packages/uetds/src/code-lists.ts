import { fold, type CodeEntry, type CodeLists, type GoodsKind } from '@freight-match/core';
import { transportCodes, type Operation, type ReplyOf, type RequestOf } from './operations';
import { accepted, isSuccess, printable, rejection } from './outcome';
import { connect, type Connection } from './transport';

type WireKind = ReplyOf<'paramYukTuru'>['yukTurListesi'][number];
type WireCode = ReplyOf<'iptalTurleri'>['iptalTuruListesi'][number];

const entry = (id?: string, name?: string): CodeEntry[] =>
  id ? [{ id: printable(id), name: printable(name ?? id) }] : [];

const codeEntries = (rows: WireCode[]): CodeEntry[] =>
  rows.flatMap(({ kodu, aciklama }) => entry(kodu, aciklama));

function goodsKinds(rows: WireKind[], dangerous: boolean): GoodsKind[] {
  return rows.flatMap(({ id, adi, bozulabilirGidaDetay = '' }) =>
    entry(id, adi).map((kind) => ({
      ...kind,
      // The flag's values are not documented, so every usual way to say yes counts.
      perishable: /^(1|e|evet|true|var)$/.test(fold(bozulabilirGidaDetay)),
      needsNote: fold(kind.name) === 'diger',
      dangerous,
    })),
  );
}

/** The lists that the ministry gave. One that it did not give is left out, and spoils no other. */
export async function fetchCodeLists(connection: Connection): Promise<Partial<CodeLists>> {
  const send = connect(connection);
  async function ask<O extends Operation>(
    name: O,
    request: RequestOf<O>,
  ): Promise<ReplyOf<O> | undefined> {
    const result = await send(name, request, (reply) =>
      isSuccess(reply) ? accepted(reply) : rejection(reply),
    );
    return result.outcome === 'accepted' ? result.value : undefined;
  }

  const ordinary = { tasimaTuruKodu: transportCodes.ordinary };
  const dangerous = { tasimaTuruKodu: transportCodes.dangerous };
  const [kinds, dangerousKinds, perishables, units, dangerousUnits, modes, exemptions, trip, load] =
    await Promise.all([
      ask('paramYukTuru', ordinary),
      ask('paramYukTuru', dangerous),
      ask('paramYukTuruBozulabilirGida', {}),
      ask('paramYukBirimi', ordinary),
      ask('paramYukBirimi', dangerous),
      ask('paramTehlikeliMaddeTasimaSekli', {}),
      ask('paramTehlikeMaddeMuafiyetTurleri', {}),
      ask('seferIptalTurleri', {}),
      ask('iptalTurleri', {}),
    ]);
  const onlyDangerous = (dangerousKinds?.yukTurListesi ?? []).filter(
    ({ id }) => !kinds?.yukTurListesi.some((kind) => kind.id === id),
  );

  return {
    ...(kinds && {
      goodsKinds: [...goodsKinds(kinds.yukTurListesi, false), ...goodsKinds(onlyDangerous, true)],
    }),
    ...(perishables && {
      perishableKinds: perishables.bozulabilirGidaListesi.flatMap(({ id, adi }) => entry(id, adi)),
    }),
    ...(units && { units: codeEntries(units.paramYukBirimiListesi) }),
    ...(dangerousUnits && { dangerousUnits: codeEntries(dangerousUnits.paramYukBirimiListesi) }),
    ...(modes && { carriageModes: codeEntries(modes.tehlikeliMaddeTasimaSekliListesi) }),
    ...(exemptions && { exemptions: codeEntries(exemptions.muafiyetTuruListesi) }),
    ...(trip && { cancelReasons: codeEntries(trip.iptalTuruListesi) }),
    ...(load && { loadCancelReasons: codeEntries(load.iptalTuruListesi) }),
  };
}
