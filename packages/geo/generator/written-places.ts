// What the data packages lack. Model-written from general knowledge, so good to a few km only.
import type { BridgeName, PlacesFile } from '../src/files';

type Spot = [provinceCode: number, name: string, lat: number, lng: number];

/** Districts that GeoNames has no town for, or the wrong one. */
// prettier-ignore
export const districtPoints: Spot[] = [
  [1, 'Çukurova', 37.05, 35.285], [1, 'Sarıçam', 37.035, 35.405],
  [6, 'Altındağ', 39.955, 32.885], [6, 'Kahramankazan', 40.205, 32.683],
  [6, 'Keçiören', 39.985, 32.865], [6, 'Sincan', 39.96, 32.58], [6, 'Yenimahalle', 39.967, 32.81],
  [9, 'Efeler', 37.848, 27.845], [10, 'Altıeylül', 39.635, 27.89], [10, 'Karesi', 39.66, 27.88],
  [20, 'Pamukkale', 37.791, 29.101], [24, 'Üzümlü', 39.71, 39.7], [25, 'Aziziye', 39.946, 41.105],
  [27, 'Şahinbey', 37.048, 37.344], [30, 'Derecik', 37.08, 44.32], [31, 'Defne', 36.18, 36.14],
  [33, 'Akdeniz', 36.815, 34.645], [33, 'Toroslar', 36.83, 34.605],
  [33, 'Yenişehir', 36.785, 34.58], [34, 'Avcılar', 40.98, 28.72], [34, 'Bakırköy', 40.98, 28.873],
  [34, 'Bayrampaşa', 41.045, 28.905], [34, 'Beşiktaş', 41.047, 29.007],
  [34, 'Beykoz', 41.134, 29.1], [34, 'Beyoğlu', 41.036, 28.977], [34, 'Eyüpsultan', 41.05, 28.93],
  [34, 'Gaziosmanpaşa', 41.068, 28.91], [34, 'Güngören', 41.022, 28.873],
  [34, 'Kadıköy', 40.99, 29.035], [34, 'Kağıthane', 41.082, 28.973], [34, 'Kartal', 40.895, 29.19],
  [34, 'Sarıyer', 41.167, 29.048], [34, 'Tuzla', 40.825, 29.305], [35, 'Balçova', 38.389, 27.05],
  [35, 'Beydağ', 38.085, 28.21], [35, 'Güzelbahçe', 38.37, 26.89], [35, 'Narlıdere', 38.393, 27.0],
  [39, 'Demirköy', 41.825, 27.765], [41, 'Başiskele', 40.713, 29.93],
  [41, 'Dilovası', 40.787, 29.543], [45, 'Şehzadeler', 38.617, 27.44],
  [45, 'Yunusemre', 38.617, 27.385], [46, 'Dulkadiroğlu', 37.575, 36.95],
  [46, 'Onikişubat', 37.585, 36.88], [47, 'Artuklu', 37.322, 40.722],
  [48, 'Köyceğiz', 36.968, 28.688], [48, 'Menteşe', 37.215, 28.364],
  [48, 'Seydikemer', 36.648, 29.36], [55, '19 Mayıs', 41.497, 36.078], [55, 'Atakum', 41.33, 36.27],
  [55, 'Canik', 41.262, 36.355], [59, 'Ergene', 41.21, 27.755], [59, 'Süleymanpaşa', 40.98, 27.51],
  [61, 'Ortahisar', 41.002, 39.72], [62, 'Pülümür', 39.487, 39.898], [63, 'Eyyübiye', 37.135, 38.8],
  [63, 'Haliliye', 37.17, 38.81], [65, 'İpekyolu', 38.495, 43.39], [65, 'Tuşba', 38.53, 43.35],
  [80, 'Bahçe', 37.2, 36.575],
];

/** Seats that do not bear the name of their province, or that GeoNames puts in a suburb. */
export const seatDistricts: Readonly<Record<number, string>> = {
  7: 'Muratpaşa',
  31: 'Antakya',
  35: 'Konak',
  41: 'İzmit',
  54: 'Adapazarı',
  55: 'İlkadım',
};

/** GeoNames puts these across the border. */
export const strayTowns = ['Çey', 'Evci'];

type Site = [...Spot, district: string];

// prettier-ignore
export const sites: Record<PlacesFile['sites'][number][4], Site[]> = {
  port: [
    [34, 'Ambarlı Limanı', 40.97, 28.68, 'Beylikdüzü'],
    [34, 'Haydarpaşa Limanı', 41.002, 29.016, 'Üsküdar'],
    [34, 'Pendik Ro-Ro Limanı', 40.858, 29.272, 'Pendik'],
    [41, 'Derince Limanı', 40.752, 29.833, 'Derince'],
    [41, 'Yarımca Limanı', 40.765, 29.755, 'Körfez'],
    [41, 'Dilovası Limanı', 40.772, 29.535, 'Dilovası'],
    [59, 'Asyaport Limanı', 40.903, 27.468, 'Süleymanpaşa'],
    [59, 'Tekirdağ Limanı', 40.966, 27.503, 'Süleymanpaşa'],
    [16, 'Gemlik Limanı', 40.413, 29.115, 'Gemlik'],
    [10, 'Bandırma Limanı', 40.353, 27.962, 'Bandırma'],
    [17, 'Çanakkale Limanı', 40.103, 26.382, 'Merkez'],
    [35, 'Alsancak Limanı', 38.442, 27.155, 'Konak'],
    [35, 'Aliağa Nemrut Limanı', 38.765, 26.93, 'Aliağa'],
    [35, 'Çeşme Limanı', 38.321, 26.295, 'Çeşme'],
    [7, 'Antalya Limanı', 36.838, 30.607, 'Konyaaltı'],
    [33, 'Mersin Limanı', 36.805, 34.645, 'Akdeniz'],
    [33, 'Taşucu Limanı', 36.318, 33.89, 'Silifke'],
    [31, 'İskenderun Limanı', 36.593, 36.19, 'İskenderun'],
    [54, 'Karasu Limanı', 41.118, 30.678, 'Karasu'],
    [67, 'Ereğli Limanı', 41.27, 31.42, 'Ereğli'],
    [67, 'Filyos Limanı', 41.58, 32.06, 'Çaycuma'],
    [55, 'Samsun Limanı', 41.3, 36.333, 'İlkadım'],
    [61, 'Trabzon Limanı', 41.003, 39.742, 'Ortahisar'],
    [8, 'Hopa Limanı', 41.412, 41.432, 'Hopa'],
  ],
  border_gate: [
    [22, 'Kapıkule Sınır Kapısı', 41.715, 26.365, 'Merkez'],
    [22, 'Hamzabeyli Sınır Kapısı', 41.957, 26.61, 'Lalapaşa'],
    [22, 'İpsala Sınır Kapısı', 40.932, 26.33, 'İpsala'],
    [39, 'Dereköy Sınır Kapısı', 41.966, 27.458, 'Merkez'],
    [8, 'Sarp Sınır Kapısı', 41.517, 41.547, 'Kemalpaşa'],
    [75, 'Türkgözü Sınır Kapısı', 41.585, 42.818, 'Posof'],
    [75, 'Aktaş Sınır Kapısı', 41.235, 43.198, 'Çıldır'],
    [76, 'Dilucu Sınır Kapısı', 39.655, 44.795, 'Aralık'],
    [4, 'Gürbulak Sınır Kapısı', 39.413, 44.375, 'Doğubayazıt'],
    [65, 'Kapıköy Sınır Kapısı', 38.497, 44.305, 'Saray'],
    [30, 'Esendere Sınır Kapısı', 37.717, 44.615, 'Yüksekova'],
    [73, 'Habur Sınır Kapısı', 37.152, 42.568, 'Silopi'],
    [79, 'Öncüpınar Sınır Kapısı', 36.645, 37.087, 'Merkez'],
    [31, 'Cilvegözü Sınır Kapısı', 36.235, 36.665, 'Reyhanlı'],
  ],
  industrial_zone: [
    [41, 'Gebze OSB', 40.848, 29.425, 'Gebze'],
    [41, 'TOSB Otomotiv OSB', 40.885, 29.41, 'Çayırova'],
    [41, 'Dilovası OSB', 40.785, 29.53, 'Dilovası'],
    [34, 'İkitelli OSB', 41.08, 28.797, 'Başakşehir'],
    [34, 'Dudullu OSB', 41.002, 29.165, 'Ümraniye'],
    [34, 'Deri OSB', 40.875, 29.35, 'Tuzla'],
    [34, 'Hadımköy Sanayi Bölgesi', 41.135, 28.63, 'Arnavutköy'],
    [59, 'Çerkezköy OSB', 41.305, 27.975, 'Çerkezköy'],
    [16, 'Bursa OSB', 40.242, 28.945, 'Nilüfer'],
    [16, 'Demirtaş OSB', 40.262, 29.07, 'Osmangazi'],
    [35, 'İzmir Atatürk OSB', 38.492, 27.04, 'Çiğli'],
    [35, 'Kemalpaşa OSB', 38.455, 27.41, 'Kemalpaşa'],
    [45, 'Manisa OSB', 38.62, 27.335, 'Yunusemre'],
    [20, 'Denizli OSB', 37.808, 29.245, 'Honaz'],
    [6, 'Ostim OSB', 39.972, 32.745, 'Yenimahalle'],
    [6, 'İvedik OSB', 39.993, 32.75, 'Yenimahalle'],
    [6, 'Sincan OSB', 39.978, 32.55, 'Sincan'],
    [26, 'Eskişehir OSB', 39.745, 30.635, 'Odunpazarı'],
    [42, 'Konya OSB', 37.975, 32.61, 'Selçuklu'],
    [38, 'Kayseri OSB', 38.725, 35.36, 'Melikgazi'],
    [7, 'Antalya OSB', 37.06, 30.61, 'Döşemealtı'],
    [1, 'Adana Hacı Sabancı OSB', 36.98, 35.6, 'Sarıçam'],
    [33, 'Mersin Tarsus OSB', 36.905, 34.76, 'Akdeniz'],
    [27, 'Gaziantep OSB', 37.155, 37.31, 'Şehitkamil'],
  ],
};

/** Each by its two ends, whose names the trunk corridors use. */
// prettier-ignore
export const bridges: [BridgeName, Spot, Spot][] = [
  ['city', [34, 'Ortaköy', 41.053, 29.024], [34, 'Beylerbeyi', 41.038, 29.046]],
  ['yavuz_sultan_selim', [34, 'Garipçe', 41.21, 29.097], [34, 'Poyrazköy', 41.196, 29.127]],
  ['osmangazi', [41, 'Dilburnu', 40.775, 29.52], [77, 'Hersek', 40.728, 29.51]],
  ['canakkale', [17, 'Sütlüce', 40.356, 26.617], [17, 'Şekerkaya', 40.322, 26.657]],
];
