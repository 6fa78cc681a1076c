import * as z from 'zod';
import type { NotificationGroup } from '../accounts';
import { done, id, pageOf, pageQuery, route, timestamp } from '../api';
import type { Text } from '../text';
import { DAY_MS } from '../time';

export const INBOX_KEPT_MS = 90 * DAY_MS;

interface Kind {
  group: NotificationGroup;
  title: Text;
}

const kind = (group: NotificationGroup, tr: string, en: string): Kind => ({
  group,
  title: { tr, en },
});

export const notificationKinds = {
  offer: kind('offers', 'Yeni teklif', 'New offer'),
  offer_accepted: kind('offers', 'Teklifiniz kabul edildi', 'Your offer was accepted'),
  offer_rejected: kind('offers', 'Teklifiniz kapandı', 'Your offer was closed'),
  offer_withdrawn: kind('offers', 'Teklif geri çekildi', 'An offer was withdrawn'),
  load_expired: kind('offers', 'İlanın süresi doldu', 'Your load expired'),
  invite: kind('matches', 'Yük daveti', 'Invitation to a load'),
  vehicle_match: kind('matches', 'Uygun araç bulundu', 'A vehicle fits'),
  shipment_loaded: kind('shipments', 'Yük araca alındı', 'Goods loaded'),
  shipment_started: kind('shipments', 'Sefer başladı', 'Trip started'),
  shipment_delivered: kind('shipments', 'Yük teslim edildi', 'Goods delivered'),
  shipment_cancelled: kind('shipments', 'Taşıma iptal edildi', 'Shipment cancelled'),
  code_locked: kind('shipments', 'Kod girişi kilitlendi', 'Code entry locked'),
  truck_silent: kind('shipments', 'Araçtan konum gelmiyor', 'The vehicle has gone silent'),
  truck_near: kind('shipments', 'Araç teslim yerine yaklaştı', 'The vehicle is near the drop'),
  report_delayed: kind('reports', 'U-ETDS bildirimi gönderilemedi', 'U-ETDS report not sent yet'),
  report_rejected: kind('reports', 'U-ETDS bildirimi reddedildi', 'U-ETDS report rejected'),
  report_failed: kind('reports', 'U-ETDS bildirimi yapılamadı', 'U-ETDS report failed'),
  report_sent: kind('reports', 'Geciken U-ETDS bildirimi iletildi', 'Late U-ETDS report sent'),
  report_incomplete: kind('reports', 'U-ETDS için bilgi eksik', 'U-ETDS report needs details'),
  etds_account: kind('reports', 'U-ETDS hesabınız reddedildi', 'U-ETDS refused your account'),
};
export type NotificationType = keyof typeof notificationKinds;

/** The records that a notification is about. */
export const notificationSubject = z
  .object({
    loadId: id,
    offerId: id,
    shipmentId: id,
    vehicleId: id,
    availabilityId: id,
    inviteId: id,
    searchId: id,
    reportId: id,
  })
  .partial();
export type NotificationSubject = z.output<typeof notificationSubject>;

const wording = z.object({ tr: z.string(), en: z.string() });

export const inboxEntry = notificationSubject.extend({
  id,
  type: z.enum(Object.keys(notificationKinds) as NotificationType[]),
  /** Given where the type's usual title would mislead. */
  title: wording.optional(),
  text: wording,
  createdAt: timestamp,
  readAt: timestamp.nullable(),
});
export type InboxEntry = z.output<typeof inboxEntry>;

export const notificationTitle = ({ type, title }: InboxEntry): Text =>
  title ?? notificationKinds[type].title;

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: 'user',
    topics: ['notifications'],
    query: pageQuery,
    response: pageOf(inboxEntry).extend({ unread: z.int() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications as read, or all of them',
    access: 'user',
    topics: ['notifications'],
    body: z.object({ ids: z.array(id).min(1).max(100).optional() }),
    response: done,
  }),
};
