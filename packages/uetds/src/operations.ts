// The goods service's messages. Keys are in wire order, and parsing puts a value into that order.
import * as z from 'zod';

const text = z.string().min(1);
const long = z.string().regex(/^\d{1,19}$/);

/** Empty and nil elements count as absent. */
function optional(value: z.ZodString): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return z
    .string()
    .transform((content) => content || undefined)
    .pipe(value.optional())
    .optional();
}

const maybeText = optional(text);
const maybeLong = optional(long);

/** An element that repeats with no wrapper, so that one of it parses as no list at all. */
function repeated<Item extends z.ZodType>(
  item: Item,
): z.ZodPrefault<z.ZodType<z.output<Item>[], z.input<Item>[]>> {
  const asList: z.ZodType<z.output<Item>[], z.input<Item>[]> = z.preprocess(
    (found: z.input<Item>[]) => [found].flat().filter((each) => each !== ''),
    z.array(item),
  );
  return asList.prefault([]);
}

export const wsuser = z.object({ kullaniciAdi: text, sifre: text });

const trip = z.object({
  plaka1: text,
  plaka2: maybeText,
  sofor1TCNo: text,
  sofor2TCNo: maybeText,
  baslangicTarihi: text,
  baslangicSaati: text,
  bitisTarihi: text,
  bitisSaati: text,
  firmaSeferNo: maybeText,
  kombineTasimacilik: maybeText,
});
export type WireTrip = z.output<typeof trip>;

const load = z.object({
  tasimaTuruKodu: text,
  yuklemeUlkeKodu: text,
  yuklemeIlMernisKodu: maybeText,
  yuklemeIlceMernisKodu: maybeText,
  bosaltmaUlkeKodu: text,
  bosaltmaIlMernisKodu: maybeText,
  bosaltmaIlceMernisKodu: maybeText,
  yuklemeTarihi: text,
  yuklemeSaati: text,
  bosaltmaTarihi: text,
  bosaltmaSaati: text,
  yukCinsId: maybeText,
  yukCinsDigerAciklama: maybeText,
  tehlikeliMaddeTasimaSekli: maybeText,
  muafiyetTuru: maybeText,
  unId: maybeText,
  yukMiktari: text,
  yukMiktariBirimi: text,
  gonderenUnvan: text,
  gonderenVergiNo: maybeText,
  aliciUnvan: maybeText,
  aliciVergiNo: maybeText,
  firmaYukNo: maybeText,
  bozulabilirGidaYukCinsId: maybeText,
});
export type WireLoad = z.output<typeof load>;

const result = { sonucKodu: z.string().regex(/^-?\d{1,10}$/), sonucMesaji: maybeText };
export const wireResult = z.object(result);
export type WireResult = z.output<typeof wireResult>;

const codes = repeated(z.object({ aciklama: maybeText, kodu: maybeText }));
const kinds = repeated(
  z.object({ adi: maybeText, bozulabilirGidaDetay: maybeText, id: maybeLong }),
);

const tripDetail = z.object({
  baslangicSaati: maybeText,
  baslangicTarihi: maybeText,
  bitisSaati: maybeText,
  bitisTarihi: maybeText,
  durum: maybeText,
  firmaSeferNo: maybeText,
  iptalAciklama: maybeText,
  iptalTurKodu: maybeText,
  plaka1: maybeText,
  plaka2: maybeText,
  seferId: maybeLong,
  sofor1TCNo: maybeText,
  sofor2TCNo: maybeText,
});

const loadDetail = z.object({
  aliciUnvan: maybeText,
  aliciVergiNo: maybeText,
  bosaltmaIlMernisKodu: maybeText,
  bosaltmaIlceMernisKodu: maybeText,
  durum: maybeText,
  firmaYukNo: maybeText,
  gonderenUnvan: maybeText,
  gonderenVergiNo: maybeText,
  yukCinsId: maybeLong,
  yukId: maybeLong,
  yukMiktari: maybeText,
  yukMiktariBirimi: maybeText,
  yuklemeIlMernisKodu: maybeText,
  yuklemeIlceMernisKodu: maybeText,
});

function operation<Request extends z.ZodRawShape, Reply extends z.ZodRawShape>(
  request: Request,
  reply: Reply,
): { request: z.ZodObject<Request>; reply: z.ZodObject<Reply> } {
  return { request: z.object(request), reply: z.object(reply) };
}

/** Each request's arguments follow `wsuser`. Each reply is the content of `return`. */
export const operations = {
  yeniSeferEkleV3: operation(
    { seferBilgileriInput: trip },
    { ...result, seferId: maybeLong, firmaSeferNo: maybeText },
  ),
  seferDuzenleV3: operation({ seferId: long, seferBilgileriInput: trip }, result),
  seferIptalEtV3: operation(
    { seferId: long, seferIptalTurKodu: text, seferIptalAciklama: text },
    result,
  ),
  seferAktifEtV3: operation({ seferId: long }, result),
  sefereYukEkleV3: operation(
    { seferId: long, yukBilgileriInputList: repeated(load) },
    {
      ...result,
      uetdsEsyaSonuc: repeated(
        z.object({ ...result, sira: maybeText, firmaYukNo: maybeText, yukId: maybeLong }),
      ),
    },
  ),
  yukDuzenleV3: operation({ yukId: long, yukBilgileriInput: load }, result),
  yukIptalEtV3: operation({ yukId: long, yukIptalTurKodu: text, yukIptalAciklama: text }, result),
  yukAktifEtV3: operation({ yukId: long }, result),
  seferListesiV3: operation(
    { seferBaslangicTarihi: text, plaka: text },
    {
      ...result,
      seferListesi: repeated(
        z.object({ durum: maybeText, firmaSeferNo: maybeText, seferId: maybeLong }),
      ),
    },
  ),
  seferDetayiV3: operation(
    { seferId: long },
    {
      ...result,
      seferDetayi: tripDetail.optional(),
      yukListesi: repeated(z.object({ durum: maybeText, firmaYukNo: maybeText, yukId: maybeLong })),
    },
  ),
  yukDetayiV3: operation(
    { yukId: long },
    { ...result, seferDetayi: tripDetail.optional(), yukDetayi: loadDetail.optional() },
  ),
  seferRaporuV3: operation({ seferId: long }, { ...result, sonucPdf: maybeText }),
  yetkiBelgesiKontrol: operation(
    { plaka: text },
    {
      belgeGecerlilikTarihi: maybeText,
      belgeNo: maybeText,
      belgeTuru: maybeText,
      firmaUnvan: maybeText,
      ...result,
      unetNo: maybeLong,
    },
  ),
  aracMuayeneSorgula: operation({ plaka: text }, { muayeneGecerlilikTarihi: maybeText, ...result }),
  meslekiYeterlilikSorgula: operation(
    { kimlikNo: text },
    { belgeListesi: repeated(text), ...result },
  ),
  paramYukTuru: operation({ tasimaTuruKodu: maybeText }, { ...result, yukTurListesi: kinds }),
  paramYukTuruBozulabilirGida: operation({}, { ...result, bozulabilirGidaListesi: kinds }),
  paramYukBirimi: operation(
    { tasimaTuruKodu: maybeText },
    { ...result, paramYukBirimiListesi: codes },
  ),
  seferIptalTurleri: operation({}, { iptalTuruListesi: codes, ...result }),
  iptalTurleri: operation({}, { iptalTuruListesi: codes, ...result }),
  paramTehlikeliMaddeTasimaSekli: operation(
    {},
    { ...result, tehlikeliMaddeTasimaSekliListesi: codes },
  ),
  paramTehlikeMaddeMuafiyetTurleri: operation({}, { ...result, muafiyetTuruListesi: codes }),
  ipListele: operation({}, result),
};

export type Operation = keyof typeof operations;
export const operationName = z.enum(Object.keys(operations) as Operation[]);

export type RequestOf<O extends Operation> = z.output<(typeof operations)[O]['request']>;
export type ReplyOf<O extends Operation> = z.output<(typeof operations)[O]['reply']> & WireResult;

export const soapActionOf = (name: Operation): string =>
  name === 'paramYukTuruBozulabilirGida' ? '' : `http://uetds.unetws.udhb.gov.tr/uetdsesya/${name}`;

export const transportCodes = { dangerous: '1', ordinary: '2' } as const;
export const resultCodes = { success: '0', tripCancelled: '11', seeMessage: '88' } as const;
