import { accounts } from './accounts';
import { availability } from './availability';
import { common } from './common';
import { etds } from './etds';
import { home } from './home';
import { loads } from './loads';
import { notifications } from './notifications';
import { offers } from './offers';
import { photos } from './photos';
import { places } from './places';
import { reportForm } from './report-form';
import { routing } from './routing';
import { sheets } from './sheets';
import { shipments } from './shipments';
import { tracking } from './tracking';
import { ui } from './ui';
import { vehicles } from './vehicles';

export const en = {
  accounts,
  availability,
  common,
  etds,
  home,
  loads,
  notifications,
  offers,
  photos,
  places,
  reportForm,
  routing,
  sheets,
  shipments,
  tracking,
  ui,
  vehicles,
};
