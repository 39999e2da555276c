import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['UserSchema'];
export type Company = Schemas['CompanySchema'];
export type Vehicle = Schemas['VehicleSchema'];
export type Device = Schemas['DeviceSchema'];
export type GuideTemplate = Schemas['GuideTemplateSchema'];
export type Disposition = Schemas['Disposition'];
export type FailureReason = Schemas['FailureReason'];
export type Mounting = Schemas['MountingSchema'];
export type SignOff = Schemas['SignOffPayload'];
export type AttachmentKind = Schemas['AttachmentKind'];
export type NoteKind = Schemas['NoteKind'];
export type ReviewFlagKind = Schemas['ReviewFlagKind'];
export type ServerCommand = Schemas['ConfigCommandSchema'];
export type ServerDiagnosticRun = Schemas['DiagnosticRunSchema'];
export type DeviceSearchResponse = Schemas['DeviceSearchSchema'];
export type WorkOrderAggregate = Schemas['WorkOrderAggregateSchema'];
export type WorkOrderHeader = Schemas['WorkOrderHeaderSchema'];
export type HeaderField = keyof Schemas['WorkOrderPayload'];

export type ErrorBody = Schemas['ErrorSchema'];
export type Credentials = Schemas['LoginRequest'];
export type LoginResponse = Schemas['TokensSchema'];
export type Tokens = Pick<LoginResponse, 'accessToken' | 'refreshToken'>;
export type PasswordChange = Schemas['PasswordChangeRequest'];

export type PullPage = Schemas['PullPageSchema'];
export type RowSet = Schemas['RowSetSchema'];
export type PushRequest = Schemas['PushRequest'];
export type PushItem = PushRequest['items'][number];
export type PushResponse = Schemas['PushResponseSchema'];
export type PushResult = Schemas['PushResultSchema'];
export type PushErrorBody = Schemas['PushErrorSchema'];

export type CommandRequest = Schemas[
  'SetParamRequest' | 'FirmwareCheckRequest' | 'CalibrateRequest' | 'TemplateSettingsRequest'];
export type CommandResponse = Schemas['CommandResponse'];
export type ServerDeviceState = Schemas['DeviceStateSchema'];
export type DiagnosticCheck = Schemas['DiagnosticCheckSchema'];
export type DiagnosticWarning = Schemas['DiagnosticWarningSchema'];
export type RemediationKey = Schemas['RemediationKey'];
export type InputTest = Schemas['InputTestSchema'];
export type InputName = InputTest['input'];
export type InputTestRequest = Schemas['InputTestRequest'];
export type InputTestResponse = Schemas['InputTestResponse'];
export type SensorReading = Schemas['SensorReadingSchema'];
export type SensorReadingRequest = Schemas['SensorReadingRequest'];
export type SetupMessage = Schemas['SetupMessageSchema'];
export type Handover = Schemas['HandoverSchema'];
export type DiagnosticRunRequest = Schemas['DiagnosticRunRequest'];
export type DiagnosticRunResponse = Schemas['DiagnosticRunResponse'];
export type UploadResult = Schemas['UploadResultSchema'];
