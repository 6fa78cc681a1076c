import * as z from 'zod';
import { freeText, id, MAX_NAME_LENGTH, properName, timestamp } from '../api';
import { phone, taxOrIdNo } from '../identifiers';
import type { Text } from '../text';

export const role = z.enum(['cargo', 'carrier']);
export type Role = z.output<typeof role>;

/** The groups of notifications that a user can keep off their device. The inbox has them all. */
export const notificationGroup = z.enum(['offers', 'shipments', 'matches', 'reports']);
export type NotificationGroup = z.output<typeof notificationGroup>;

export const newUser = z.object({
  role,
  name: properName,
  phone,
  taxOrIdNo,
  companyName: freeText(MAX_NAME_LENGTH).nullish(),
});

/** A user as they see themselves. Nobody else gets this shape. */
export const user = z.object({
  id,
  role,
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  companyName: z.string().nullable(),
  /** The team whose records a cargo owner sees. */
  companyId: id.nullable(),
  taxOrIdNo: z.string(),
  pushToken: z.string().nullable(),
  mutedNotifications: z.array(notificationGroup),
  createdAt: timestamp,
});
export type User = z.output<typeof user>;

/** Another user. The phone is there only for the parties of a shipment that was not cancelled. */
export const party = z.object({
  id,
  name: z.string(),
  companyName: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Party = z.output<typeof party>;

export const deletedUserName: Text = { tr: 'Silinmiş kullanıcı', en: 'Deleted user' };
