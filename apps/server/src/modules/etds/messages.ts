// What a carrier is told. None of it may let them believe that an unfiled trip has been filed.
import {
  formatMoment,
  formatPlate,
  testMark,
  type Moment,
  type QueueBlock,
  type Text,
} from '@freight-match/core';
import type { Message } from '../notifications';

const fileByHand: Text = {
  tr: 'Yola çıkmadan önce e-Devlet’ten bildirin ve “Kendim bildirdim” seçeneğine dokunun.',
  en: 'File it on e-Devlet before leaving, then tap “I filed it myself”.',
};

const joined = (...texts: Text[]): Text => ({
  tr: texts.map(({ tr }) => tr).join(' '),
  en: texts.map(({ en }) => en).join(' '),
});

export const asItCame = (words: string): Text => ({ tr: words, en: words });

export const noAnswer = (cause: string | null): Text =>
  joined(
    { tr: 'U-ETDS’den kesin bir yanıt alınamadı.', en: 'U-ETDS gave no clear answer.' },
    ...(cause ? [asItCame(`(${cause})`)] : []),
  );

const blockReasons: Record<QueueBlock, Text> = {
  not_connected: {
    tr: 'Bu sunucu U-ETDS’ye bağlı olmadığı için bildiriminiz gönderilmedi.',
    en: 'This server is not connected to U-ETDS, so your report has not been sent.',
  },
  no_account: {
    tr: 'U-ETDS hesabınız eklenmediği için bildiriminiz gönderilmedi.',
    en: 'You have not added your U-ETDS account, so your report has not been sent.',
  },
  account_held: {
    tr: 'U-ETDS hesabınızı reddettiği için bildirimleriniz gönderilmiyor. Şifrenizi ve tanımlı IP adresinizi kontrol edin.',
    en: 'U-ETDS refuses your account, so your reports are not being sent. Check your password and registered IP address.',
  },
};

export const queueIsBlocked = (block: QueueBlock): Message => ({
  type: block === 'account_held' ? 'etds_account' : 'report_delayed',
  text: joined(blockReasons[block], fileByHand),
});

export const reportIncomplete: Message = {
  type: 'report_incomplete',
  text: {
    tr: 'Bu taşıma henüz U-ETDS’ye bildirilmedi. Sefere başlamadan önce eksik bilgileri tamamlayın.',
    en: 'This shipment has not been reported to U-ETDS yet. Add the missing details before starting.',
  },
};

export const maybeReported: Message = {
  type: 'report_incomplete',
  text: {
    tr: 'Bu aracın aynı güzergâhta bir bildirimi olduğu için yenisi gönderilmedi. Sefere başlamadan önce aynı yük olup olmadığını belirtin.',
    en: 'This vehicle has a report on the same route, so no new one was sent. Before starting, say whether it is the same load.',
  },
};

export type Trouble = 'delayed' | 'rejected' | 'failed';

const troubles: Record<'file' | 'correct' | 'cancel', Record<Trouble, Text>> = {
  file: {
    delayed: joined(
      {
        tr: 'henüz bildirilemedi; denemeyi sürdürüyoruz.',
        en: 'is not filed yet; we keep trying.',
      },
      fileByHand,
    ),
    rejected: {
      tr: 'U-ETDS tarafından reddedildi ve bildirilmedi. Yola çıkmadan önce düzeltip yeniden gönderin.',
      en: 'was rejected by U-ETDS and is not filed. Correct and resend it before leaving.',
    },
    failed: joined(
      {
        tr: 'bildirilemedi ve denemeler sona erdi.',
        en: 'could not be filed, and we have stopped trying.',
      },
      fileByHand,
    ),
  },
  correct: {
    delayed: {
      tr: 'için yapılan değişiklik henüz iletilemedi; denemeyi sürdürüyoruz. Yola çıkacaksanız e-Devlet’ten düzeltin.',
      en: 'has a change that is not filed yet; we keep trying. If you are leaving, make it on e-Devlet.',
    },
    rejected: {
      tr: 'için yapılan değişiklik U-ETDS tarafından reddedildi. Düzeltip yeniden gönderin.',
      en: 'has a change that U-ETDS rejected. Correct and resend it.',
    },
    failed: {
      tr: 'için yapılan değişiklik iletilemedi ve denemeler sona erdi. e-Devlet’ten düzeltin.',
      en: 'has a change that could not be filed, and we have stopped trying. Make it on e-Devlet.',
    },
  },
  cancel: {
    delayed: {
      tr: 'için gönderdiğimiz kayıt henüz iptal edilemedi; denemeyi sürdürüyoruz.',
      en: 'may still have our copy at U-ETDS; we keep trying to cancel it.',
    },
    rejected: {
      tr: 'iptal edilemedi: U-ETDS isteği reddetti ve kayıt duruyor.',
      en: 'is not cancelled: U-ETDS refused, and its record stands.',
    },
    failed: {
      tr: 'iptal edilemedi ve denemeler sona erdi. Kaydı e-Devlet’ten kontrol edin.',
      en: 'could not be cancelled, and we have stopped trying. Check the record on e-Devlet.',
    },
  },
};

interface Trip {
  plate: string;
  startsAt: Moment;
}

const tripName = ({ plate, startsAt }: Trip): Text => ({
  tr: `${formatPlate(plate)} plakalı aracın ${formatMoment(startsAt, 'tr')} seferi`,
  en: `The trip of ${formatPlate(plate)} on ${formatMoment(startsAt, 'en')}`,
});

const notCancelled: Text = {
  tr: 'U-ETDS kaydı iptal edilemedi',
  en: 'U-ETDS record not cancelled',
};

export const reportTrouble = (
  purpose: keyof typeof troubles,
  trouble: Trouble,
  trip: Trip,
): Message => ({
  type: `report_${trouble}`,
  title: purpose === 'cancel' ? notCancelled : undefined,
  text: joined(tripName(trip), troubles[purpose][trouble]),
});

const filedAfterAll: Text = {
  tr: 'artık bildirildi; e-Devlet’ten bildirmenize gerek kalmadı.',
  en: 'is filed now, so there is no need to file it on e-Devlet.',
};
const takenAsTest = joined(
  { tr: 'test servisine ulaştı', en: 'reached the test service' },
  testMark,
);

/** Takes back the advice to file by hand, which would now file the trip twice. */
export const sentAfterAll = (trip: Trip, test: boolean): Message => ({
  type: 'report_sent',
  text: joined(tripName(trip), test ? takenAsTest : filedAfterAll),
});
