// Questions that are put to the ministry while the user waits. None of them touches the queue.
import {
  dayOf,
  formatInIstanbul,
  istanbulTime,
  reportPdfName,
  type EtdsReport,
  type Language,
  type ReportAdvice,
  type Text,
} from '@freight-match/core';
import { createUetdsClient, type Licence, type Outcome } from '@freight-match/uetds';
import { notFound, Refusal, type DownloadedFile } from '../../http';
import type { Services } from '../../services';
import { findVehicle } from '../vehicles';
import { credentialsOf, findAccount, isTest, promptConnection } from './connection';
import { asItCame, noAnswer } from './messages';
import { maskForeignNumbers } from './rows';

type Finding = [verdict: ReportAdvice['verdict'], text: Text];

const subjects: Record<ReportAdvice['check'], Text> = {
  licence: { tr: 'Yetki belgesi', en: 'Licence' },
  inspection: { tr: 'Muayene', en: 'Inspection' },
  src: { tr: 'SRC belgesi', en: 'SRC certificate' },
};

function validity(lastDay: string | null, today: string): Finding {
  if (!lastDay) return ['ok', { tr: 'kayıtlı.', en: 'on record.' }];
  const date = formatInIstanbul(istanbulTime(lastDay), 'DD.MM.YYYY');
  return lastDay < today
    ? ['warning', { tr: `süresi ${date} tarihinde dolmuş.`, en: `ran out on ${date}.` }]
    : ['ok', { tr: `${date} tarihine kadar geçerli.`, en: `valid until ${date}.` }];
}

function licenceFinding({ holder, validUntil }: Licence, username: string, today: string): Finding {
  return holder && Number(holder) !== Number(username)
    ? [
        'warning',
        { tr: 'plaka başka bir firmaya kayıtlı.', en: 'the plate belongs to another firm.' },
      ]
    : validity(validUntil, today);
}

function certificateFinding(certificates: string[]): Finding {
  const forFreight = certificates.find((name) => /SRC\W?[34]/i.test(name));
  return forFreight
    ? ['ok', asItCame(forFreight)]
    : [
        'warning',
        {
          tr: 'şoförün SRC3 ya da SRC4 belgesi görünmüyor.',
          en: 'the driver has no SRC3 or SRC4 on record.',
        },
      ];
}

function finding<Value>(result: Outcome<Value>, judge: (value: Value) => Finding): Finding {
  if (result.outcome === 'accepted') return judge(result.value);
  return result.outcome === 'rejected' && result.message
    ? ['warning', asItCame(result.message)]
    : ['unknown', { tr: 'şu an sorgulanamadı.', en: 'could not be checked just now.' }];
}

/** Empty for a carrier whose account cannot ask. */
export async function adviceFor(
  { db, config, clock }: Services,
  carrierId: string,
  { vehicleId, driverIdNo }: { vehicleId?: string; driverIdNo?: string },
  language: Language,
): Promise<ReportAdvice[]> {
  const vehicle = vehicleId ? await findVehicle({ db, now: clock() }, carrierId, vehicleId) : null;
  if (vehicle === undefined) throw notFound();
  const account = await findAccount(db, carrierId);
  const connection = promptConnection(config, credentialsOf(config, account));
  if (!connection || account?.status === 'held') return [];

  const client = createUetdsClient(connection);
  const today = dayOf(clock());
  const mark = isTest(config) ? ' (TEST)' : '';
  async function advise<Value>(
    check: ReportAdvice['check'],
    asked: Promise<Outcome<Value>>,
    judge: (value: Value) => Finding,
  ): Promise<ReportAdvice> {
    const [verdict, text] = finding(await asked, judge);
    return { check, verdict, message: `${subjects[check][language]}${mark}: ${text[language]}` };
  }

  const { username } = connection.credentials;
  return Promise.all([
    ...(vehicle
      ? [
          advise('licence', client.licenceOf(vehicle.plate), (found) =>
            licenceFinding(found, username, today),
          ),
          advise('inspection', client.inspectionOf(vehicle.plate), (until) =>
            validity(until, today),
          ),
        ]
      : []),
    ...(driverIdNo ? [advise('src', client.certificatesOf(driverIdNo), certificateFinding)] : []),
  ]);
}

export async function fetchPdf(
  { db, config }: Services,
  report: EtdsReport,
): Promise<DownloadedFile> {
  const { reference, test, carrierId } = report;
  const connection = promptConnection(
    config,
    credentialsOf(config, await findAccount(db, carrierId)),
  );
  if (!reference || !connection || test !== isTest(config))
    throw new Refusal(409, 'no_pdf', {
      tr: 'Belge, kabul edilmiş bir bildirim için ve U-ETDS hesabınız ekliyken alınabilir.',
      en: 'The document needs an accepted report and your U-ETDS account.',
    });
  const result = await createUetdsClient(connection).tripPdf(reference);
  if (result.outcome !== 'accepted')
    throw new Refusal(
      409,
      'pdf_unavailable',
      noAnswer(result.message && maskForeignNumbers(result.message)),
    );
  return {
    bytes: result.value,
    contentType: 'application/pdf',
    filename: reportPdfName(report),
  };
}
