import type { Feature } from '../core/feature';
import { accounts } from './accounts';
import { chat } from './chat';
import { collecting } from './collecting';
import { documents } from './documents';
import { entry } from './entry';
import { exporting } from './export';
import { hometax } from './hometax';
import { invoices } from './invoices';
import { items } from './items';
import { mail } from './mail';
import { media } from './media';
import { policies } from './policies';
import { reading } from './reading';
import { receipts } from './receipts';
import { reports } from './reports';
import { requests } from './requests';
import { scans } from './scans';
import { service } from './service';
import { shops } from './shops';
import { wholesalers } from './wholesalers';

const FEATURES: Feature[] = [
  accounts,
  media,
  shops,
  receipts,
  entry,
  reading,
  wholesalers,
  invoices,
  documents,
  hometax,
  mail,
  requests,
  collecting,
  items,
  reports,
  exporting,
  chat,
  scans,
  policies,
  service,
];

export const ROUTES = FEATURES.flatMap(({ routes = [] }) => routes);
export const JOBS = FEATURES.flatMap(({ jobs = [] }) => jobs);
export const REACTIONS = FEATURES.flatMap(({ reactions = [] }) => reactions);
export const SOCKET_EVENTS = FEATURES.flatMap(({ socketEvents = [] }) => socketEvents);
