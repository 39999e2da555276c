import { randomUUID } from 'node:crypto';

const CREATED_AT = '2026-03-02T08:00:00.000Z';
/** The initial time of the fake clock. */
const CURRENT_TIME = '2026-03-02T09:00:00.000Z';

/** The builder returns a record in the API's shape, with a new id. */
function defineBuilder(defaults) {
  return (overrides = {}) => ({ id: randomUUID(), ...defaults, ...overrides });
}

export const buildCompany = defineBuilder({
  name: 'Northline Logistics',
  type: 'customer',
  contactName: 'Dana Reyes',
  contactPhone: '+44 20 7946 0958',
  fleetPlatformAddress: null,
  updatedAt: CREATED_AT,
});

export const buildVehicle = defineBuilder({
  companyId: randomUUID(),
  plate: 'AB-123-CD',
  vin: null,
  make: 'Ford',
  model: 'Transit',
});

export const buildDevice = defineBuilder({
  imei: '352093086418273',
  serial: '1102447719',
  model: 'Teltonika FMB130',
  firmware: '03.29.00',
  simPhoneNumber: null,
  iccid: null,
  vehicleId: null,
  companyId: null,
  carrierId: null,
});

export const buildRequirement = defineBuilder({
  type: 'check',
  label: 'Fuses fitted',
  required: true,
  min: null,
  max: null,
  unit: null,
  options: [],
  internal: false,
  credential: false,
  prefill: null,
});

export const buildStep = defineBuilder({
  order: 1,
  title: 'Connect the power',
  body: 'Fuse the wires close to where you tap them.',
  warning: null,
  imageUrls: [],
  requirements: [],
  selfInstallVisible: true,
  action: null,
});

export const buildTemplate = defineBuilder({
  slug: 'hardwired-tracker',
  revision: 1,
  name: 'Hardwired tracker',
  workOrderType: 'install',
  icon: 'plug',
  estimatedMinutes: 45,
  appliesToModels: ['Teltonika FMB130'],
  minFirmware: '03.27.07',
  selfInstallAllowed: false,
  steps: [buildStep({ id: 'power' })],
  sensorRanges: [],
  inputTests: [],
  wiredIgnition: false,
  recommendedParameters: { reportingIntervalSeconds: 30, overspeedThresholdKmh: 110 },
});

export const buildLibraryDocument = defineBuilder({
  title: 'Wiring manual',
  deviceModels: ['Teltonika FMB130'],
  fileName: 'Wiring manual.pdf',
  mime: 'application/pdf',
  sizeBytes: 1_800_000,
  sha256: 'a'.repeat(64),
  remoteKey: 'wiring-manual.pdf',
});

export const buildWorkOrder = defineBuilder({
  version: 1,
  number: 'WO-1042',
  vehicleId: randomUUID(),
  companyId: randomUUID(),
  carrierId: null,
  templateId: randomUUID(),
  assigneeId: randomUUID(),
  scheduledAt: null,
  siteAddress: null,
  instructions: null,
  createdAt: CREATED_AT,
  progress: 'open',
  startedAt: null,
  pinnedTemplateId: null,
  cancelledAt: null,
  signOff: null,
  completedAt: null,
  completedById: null,
  completedLat: null,
  completedLng: null,
  completedAccuracyMeters: null,
  customerContactName: null,
  customerContactPhone: null,
  signatureMediaId: null,
  unsignedReason: null,
  failureReason: null,
  failureNote: null,
  syncedAt: null,
});

export const buildAttachment = defineBuilder({
  kind: 'photo',
  fileName: 'photo.jpg',
  mime: 'image/jpeg',
  sizeBytes: 1000,
  sha256: 'b'.repeat(64),
  remoteKey: 'photo.jpg',
  stepId: null,
  requirementId: null,
  libraryDocumentId: null,
  createdAt: CREATED_AT,
});

export const buildCommand = defineBuilder({
  kind: 'firmware_check',
  payload: {},
  status: 'acknowledged',
  error: null,
  errorCode: null,
  createdAt: CREATED_AT,
  deadlineAt: null,
  finishedAt: null,
});

export const buildDiagnosticRun = defineBuilder({
  ranAt: CURRENT_TIME,
  lastSeenAt: CURRENT_TIME,
  firmware: '03.29.00',
  status: null,
  checks: [],
  passed: true,
  warnings: [],
  calibratedAt: null,
});

export const buildHandover = defineBuilder({
  address: 'fleet.example.com:5027',
  status: 'done',
  errorCode: null,
  requestedAt: CREATED_AT,
  finishedAt: CURRENT_TIME,
});
