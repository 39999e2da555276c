import type { en } from '../en';
import type { Translation } from '../translation';
import { apiErrors } from './apiErrors';
import { auth } from './auth';
import { calibration } from './calibration';
import { common } from './common';
import { completion } from './completion';
import { configure } from './configure';
import { devices } from './devices';
import { diagnostics } from './diagnostics';
import { guide } from './guide';
import { interventions } from './interventions';
import { orders } from './orders';
import { recordErrors } from './recordErrors';
import { reports } from './reports';
import { settings } from './settings';
import { sync } from './sync';

export const fr: Translation<typeof en> = {
  auth,
  calibration,
  common,
  completion,
  configure,
  devices,
  diagnostics,
  errors: { ...apiErrors, ...recordErrors },
  guide,
  interventions,
  orders,
  reports,
  settings,
  sync,
};
