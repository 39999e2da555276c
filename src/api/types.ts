import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['UserSchema'];
export type Company = Schemas['CompanySchema'];
export type Vehicle = Schemas['VehicleSchema'];
export type Device = Schemas['DeviceSchema'];
export type GuideTemplate = Schemas['GuideTemplateSchema'];
export type AttachmentKind = Schemas['AttachmentKind'];
export type NoteKind = Schemas['NoteKind'];
export type ReviewFlagKind = Schemas['ReviewFlagKind'];
export type ServerCommand = Schemas['ConfigCommandSchema'];
export type ServerDiagnosticRun = Schemas['DiagnosticRunSchema'];
export type DeviceSearchResponse = Schemas['DeviceSearchSchema'];
