import type { Place } from './place';

/** In the order of their plate codes, from 1. */
// prettier-ignore
export const provinceNames: readonly string[] = [
  'Adana', 'Adıyaman', 'Afyonkarahisar', 'Ağrı', 'Amasya', 'Ankara', 'Antalya',
  'Artvin', 'Aydın', 'Balıkesir', 'Bilecik', 'Bingöl', 'Bitlis', 'Bolu',
  'Burdur', 'Bursa', 'Çanakkale', 'Çankırı', 'Çorum', 'Denizli', 'Diyarbakır',
  'Edirne', 'Elazığ', 'Erzincan', 'Erzurum', 'Eskişehir', 'Gaziantep', 'Giresun',
  'Gümüşhane', 'Hakkari', 'Hatay', 'Isparta', 'Mersin', 'İstanbul', 'İzmir',
  'Kars', 'Kastamonu', 'Kayseri', 'Kırklareli', 'Kırşehir', 'Kocaeli', 'Konya',
  'Kütahya', 'Malatya', 'Manisa', 'Kahramanmaraş', 'Mardin', 'Muğla', 'Muş',
  'Nevşehir', 'Niğde', 'Ordu', 'Rize', 'Sakarya', 'Samsun', 'Siirt',
  'Sinop', 'Sivas', 'Tekirdağ', 'Tokat', 'Trabzon', 'Tunceli', 'Şanlıurfa',
  'Uşak', 'Van', 'Yozgat', 'Zonguldak', 'Aksaray', 'Bayburt', 'Karaman',
  'Kırıkkale', 'Batman', 'Şırnak', 'Bartın', 'Ardahan', 'Iğdır', 'Yalova',
  'Karabük', 'Kilis', 'Osmaniye', 'Düzce',
];

export const provinceName = (code: number): string => provinceNames[code - 1] ?? String(code);

type Town = Pick<Place, 'provinceCode' | 'district'>;

/** "Gebze", or the province's name where the district is its "Merkez". */
export const townName = ({ provinceCode, district }: Town): string =>
  district === 'Merkez' ? provinceName(provinceCode) : district;

/** "Gebze, Kocaeli". Some district names occur twice, so the province is always there. */
export const townLabel = ({ provinceCode, district }: Town): string =>
  district === 'Merkez' ? provinceName(provinceCode) : `${district}, ${provinceName(provinceCode)}`;

/** "Kocaeli → Ankara", or the districts for a job inside one province. */
export function laneLabel(origin: Town, destination: Town): string {
  return origin.provinceCode === destination.provinceCode
    ? `${townName(origin)} → ${townName(destination)}`
    : `${provinceName(origin.provinceCode)} → ${provinceName(destination.provinceCode)}`;
}
