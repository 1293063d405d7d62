import { auth } from './auth';
import { capture } from './capture';
import { chat } from './chat';
import { collect } from './collect';
import { common } from './common';
import { desk } from './desk';
import { entry } from './entry';
import { home } from './home';
import { hometaxList } from './hometaxList';
import { invoiceState } from './invoiceState';
import { invoices } from './invoices';
import { items } from './items';
import { prices } from './prices';
import { mail } from './mail';
import { queue } from './queue';
import { receipts } from './receipts';
import { reports } from './reports';
import { requests } from './requests';
import { scans } from './scans';
import { service } from './service';
import { settings } from './settings';
import { settling } from './settling';
import { wholesalers } from './wholesalers';

/** The text of each feature, by its i18next namespace. */
export const WORDING = {
  common,
  collect,
  auth,
  capture,
  chat,
  desk,
  entry,
  home,
  hometaxList,
  invoiceState,
  invoices,
  items,
  prices,
  mail,
  queue,
  receipts,
  reports,
  requests,
  scans,
  service,
  settings,
  settling,
  wholesalers,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Feature in keyof typeof WORDING]: (typeof WORDING)[Feature]['en'] };
  }
}
