import { fold, type Text } from '@freight-match/core';

interface ColumnSpec extends Text {
  /** Other headings that fleets' own sheets use. */
  also?: string[];
}

const numberOf = (...people: string[]): string[] =>
  people.flatMap((who) =>
    ['VKN', 'TCKN', 'TC', 'VKN/TCKN', 'TCKN/VKN', 'TC no', 'TC kimlik', 'TC kimlik no', 'kimlik no']
      .concat('vergi no', 'vergi/TC no', 'ID', 'ID no', 'tax no')
      .map((what) => `${who} ${what}`),
  );

/** In the order of the template. */
// prettier-ignore
const specs = {
  plate: { tr: 'Plaka', en: 'Plate', also: ['Araç plakası', 'Araç plaka', 'Çekici plakası', 'Çekici plaka', 'Plaka no', 'Vehicle plate', 'License plate'] },
  driverIdNo: { tr: 'Şoför T.C. kimlik no', en: 'Driver ID number', also: numberOf('Şoför', 'Sürücü', 'Driver') },
  startDate: { tr: 'Başlangıç tarihi', en: 'Start date', also: ['Başlangıç', 'Sefer başlangıç tarihi', 'Sefer tarihi', 'Çıkış tarihi', 'Hareket tarihi', 'Start'] },
  startTime: { tr: 'Başlangıç saati', en: 'Start time', also: ['Sefer başlangıç saati', 'Çıkış saati', 'Hareket saati'] },
  endDate: { tr: 'Bitiş tarihi', en: 'End date', also: ['Bitiş', 'Sefer bitiş tarihi', 'Varış tarihi', 'End'] },
  endTime: { tr: 'Bitiş saati', en: 'End time', also: ['Sefer bitiş saati', 'Varış saati'] },
  senderName: { tr: 'Gönderici', en: 'Sender', also: ['Gönderen', 'Gönderici adı', 'Gönderici unvanı', 'Gönderen unvanı', 'Sender name'] },
  senderNo: { tr: 'Gönderici vergi / kimlik no', en: 'Sender tax or ID number', also: numberOf('Gönderici', 'Gönderen', 'Sender') },
  receiverName: { tr: 'Alıcı', en: 'Receiver', also: ['Alıcı adı', 'Alıcı unvanı', 'Receiver name'] },
  receiverNo: { tr: 'Alıcı vergi / kimlik no', en: 'Receiver tax or ID number', also: numberOf('Alıcı', 'Receiver') },
  originProvince: { tr: 'Yükleme ili', en: 'Origin province', also: ['Yükleme il', 'Çıkış ili'] },
  origin: { tr: 'Yükleme ilçesi', en: 'Origin district', also: ['Yükleme ilçe', 'Yükleme yeri', 'Çıkış ilçesi', 'Çıkış yeri', 'Nereden', 'Origin', 'From'] },
  destinationProvince: { tr: 'Boşaltma ili', en: 'Destination province', also: ['Boşaltma il', 'Varış ili'] },
  destination: { tr: 'Boşaltma ilçesi', en: 'Destination district', also: ['Boşaltma ilçe', 'Boşaltma yeri', 'Varış ilçesi', 'Varış yeri', 'Nereye', 'Destination', 'To'] },
  goodsKind: { tr: 'Yük cinsi', en: 'Kind of goods', also: ['Yükün cinsi', 'Yük türü', 'Goods'] },
  weightKg: { tr: 'Ağırlık (kg)', en: 'Weight (kg)', also: ['Ağırlık', 'Yük ağırlığı', 'Miktar (kg)', 'Kg', 'Weight'] },
  weightTonnes: { tr: 'Ağırlık (ton)', en: 'Weight (tonnes)', also: ['Tonaj', 'Ton', 'Miktar (ton)', 'Ağırlık (t)', 'Weight (t)', 'Weight (ton)'] },
  driverName: { tr: 'Şoför adı', en: 'Driver name', also: ['Şoför', 'Sürücü', 'Şoför adı soyadı', 'Driver'] },
  trailerPlate: { tr: 'Dorse plakası', en: 'Trailer plate', also: ['Dorse', 'Dorse plaka', 'Römork plakası', 'Trailer'] },
  secondDriverIdNo: { tr: 'İkinci şoför T.C. kimlik no', en: 'Second driver ID number', also: numberOf('İkinci şoför', '2. şoför', 'Second driver') },
  secondDriverName: { tr: 'İkinci şoför adı', en: 'Second driver name', also: ['İkinci şoför', '2. şoför'] },
  goodsNote: { tr: 'Yük açıklaması', en: 'Goods note' },
  perishableKind: { tr: 'Bozulabilir gıda türü', en: 'Perishable kind' },
  unId: { tr: 'Tehlikeli madde no', en: 'Dangerous goods id' },
  carriageMode: { tr: 'Taşıma şekli', en: 'Carriage mode' },
  exemption: { tr: 'Muafiyet', en: 'Exemption' },
  loadsAt: { tr: 'Yükleme zamanı', en: 'Loaded at' },
  unloadsAt: { tr: 'Boşaltma zamanı', en: 'Unloaded at' },
  status: { tr: 'Bildirim durumu', en: 'Report status' },
  reference: { tr: 'U-ETDS referansı', en: 'U-ETDS reference' },
  error: { tr: 'U-ETDS hatası', en: 'U-ETDS error' },
} satisfies Record<string, ColumnSpec>;

export type Column = keyof typeof specs;
export const headings: Record<Column, ColumnSpec> = specs;
const allColumns = Object.keys(specs) as Column[];

export type ExportColumn = Exclude<Column, 'weightTonnes'>;
export const exportColumns = allColumns.filter((column) => column !== 'weightTonnes');
export const templateColumns = exportColumns.slice(0, exportColumns.indexOf('status'));

/** The same on every row of a trip, so a later row may leave them empty. */
export const tripColumns = [
  'plate',
  'startDate',
  'startTime',
  'endDate',
  'endTime',
  'driverIdNo',
  'driverName',
  'secondDriverIdNo',
  'secondDriverName',
  'trailerPlate',
] as const satisfies Column[];

/** A sheet needs one column of each group. */
export const neededColumns: [Column, ...Column[]][] = [
  ['plate'],
  ['driverIdNo'],
  ['startDate'],
  ['endDate'],
  ['senderName'],
  ['senderNo'],
  ['receiverName'],
  ['receiverNo'],
  ['origin', 'originProvince'],
  ['destination', 'destinationProvince'],
  ['weightKg', 'weightTonnes'],
];

/** Equal for texts that differ only in case, accents, spaces and punctuation. */
export const keyOf = (text: string): string => fold(text).replace(/[^a-z0-9]/g, '');

const byHeading = new Map(
  allColumns.flatMap((column) => {
    const { tr, en, also = [] } = headings[column];
    return [tr, en, ...also].map((heading) => [keyOf(heading), column] as const);
  }),
);

export const columnHeaded = (heading: string): Column | undefined => byHeading.get(keyOf(heading));
