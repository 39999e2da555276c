import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['UserSchema'];
export type Company = Schemas['CompanySchema'];
export type Vehicle = Schemas['VehicleSchema'];
export type Device = Schemas['DeviceSchema'];
export type GuideTemplate = Schemas['GuideTemplateSchema'];
