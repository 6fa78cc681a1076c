// Dates and times as sheets hold them. They are Istanbul's, and the day comes before the month.
import {
  day,
  DAY_MS,
  fold,
  formatInIstanbul,
  instant,
  istanbulTime,
  languages,
  MINUTE_MS,
} from '@freight-match/core';
import { textOf, Unclear } from './cells';
import type { Cell } from './files';

/** Spreadsheets count days from here. */
const DAY_ZERO_MS = Date.UTC(1899, 11, 30);

export interface SheetDate {
  day: string;
  /** `HH:mm`, when the cell has a time too. */
  time?: string;
}

const notADate = new Unclear({
  tr: 'Böyle bir tarih yok. Gün, ay ve yılı “07.01.2027” gibi yazın.',
  en: 'That is not a date. Type the day, month and year like “07.01.2027”.',
});
const notATime = new Unclear({
  tr: 'Saati “14:30” gibi yazın.',
  en: 'Type the time like “14:30”.',
});
const whichOrder = new Unclear({
  tr: 'Bu dosyada ayı günden önce yazan tarihler var; hangisinin gün olduğu belli değil. Tarihleri “07.01.2027” gibi gün önce yazın.',
  en: 'This file has dates with the month first, so either number may be the day. Type dates day first, like “07.01.2027”.',
});

const months = new Map(
  Array.from({ length: 12 }, (_, month) =>
    languages.flatMap((language) =>
      ['MMM', 'MMMM'].map(
        (pattern) =>
          [fold(formatInIstanbul(Date.UTC(2000, month), pattern, language)), month + 1] as const,
      ),
    ),
  ).flat(),
);

const dateShapes = [
  /^(?<y>\d{4})[-./](?<m>\d\d?)[-./](?<d>\d\d?)(?:[ t](?<time>.+))?$/,
  /^(?<d>\d\d?)[-./ ](?<m>\d\d?|[a-z]+)[-./ ](?<y>\d{4}|\d\d)(?:,? (?:[a-z]+ ?)?(?<time>.*))?$/,
  /^(?<m>[a-z]+) (?<d>\d\d?),? (?<y>\d{4})(?:,? (?<time>.+))?$/,
];
const timeShape = /^(\d\d?)(?:[:.](\d\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(am|pm|oo|os)?$/;
const slashed = /^(\d\d?)\/(\d\d?)\/\d/;

const two = (part: string | number): string => String(part).padStart(2, '0');

/** Spreadsheets store fractions of a day, so 14:30 may come as 14:29:59.999. */
const shownBy = (cell: Date): string =>
  textOf(new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS));

const fromSerial = (days: number): Date => new Date(DAY_ZERO_MS + days * DAY_MS);

function timeFromText(text: string): string | Unclear {
  const [, hours, minutes = '00', half] = timeShape.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (/pm|os/.test(half) ? 12 : 0) : Number(hours);
  return hour < 24 && Number(minutes) < 60 ? `${two(hour)}:${minutes}` : notATime;
}

export function readTime(cell: Cell): string | Unclear {
  if (cell instanceof Date) {
    const [date = '', time = ''] = shownBy(cell).split(' ');
    // A Turkish Excel turns a typed "10.05" into the tenth of May.
    return date > '1905' && time === '00:00' ? notATime : timeFromText(time);
  }
  const text = fold(textOf(cell));
  if (/^0[.,]\d{3,}$/.test(text)) return readTime(fromSerial(Number(text.replace(',', '.'))));
  if (typeof cell !== 'number') return timeFromText(text);
  // The number 14.3 was typed as 14.30. But 14.5 may be half past, and 0.25 six in the morning.
  const isDoubtful = (cell > 0 && cell < 1) || [0.25, 0.5].includes(cell % 1);
  const typed = cell.toFixed(2);
  return isDoubtful || Number(typed) !== cell ? notATime : timeFromText(typed);
}

/** Whether the cell is a date as American software writes it, and cannot be one of ours. */
export function isMonthFirst(cell: Cell | undefined): boolean {
  const [, first, second] = (typeof cell === 'string' && slashed.exec(cell)) || [];
  return Number(first) <= 12 && (Number(second) > 12 || /[ap]m$/i.test(String(cell)));
}

export function readDate(cell: Cell, amongMonthFirst: boolean): SheetDate | Unclear {
  if (cell instanceof Date) return readDate(shownBy(cell).replace(' 00:00', ''), false);
  const text = textOf(cell);
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return readDate(fromSerial(Number(text.replace(',', '.'))), false);
  if (/(Z|[+-]\d\d:\d\d)$/.test(text) && instant.safeParse(text).success)
    return readDate(formatInIstanbul(text, 'YYYY-MM-DD HH:mm'), false);

  const folded = fold(text);
  const parts = dateShapes.map((shape) => shape.exec(folded)?.groups).find(Boolean) ?? {};
  const { y = '', m = '', d = '', time } = parts;
  const date = `${y.padStart(4, '20')}-${two(months.get(m) ?? m)}-${two(d)}`;
  if (!day.safeParse(date).success) return notADate;
  if (amongMonthFirst && slashed.test(text) && Number(d) <= 12 && Number(d) !== Number(m))
    return whichOrder;
  const clock = time ? timeFromText(time) : undefined;
  return clock instanceof Unclear ? clock : { day: date, time: clock };
}

/** A date with the time that is in its own cell or in the next. */
export function momentOf(date: SheetDate, time = date.time): string | Unclear {
  if (!time) return notATime;
  if (date.time && date.time !== '00:00' && date.time !== time)
    return new Unclear({
      tr: `Tarih hücresinde saat ${date.time} yazıyor. İki saatten birini silin.`,
      en: `The date cell says ${date.time}. Delete one of the two times.`,
    });
  return istanbulTime(date.day, time).toISOString();
}
