import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GuideTemplate } from '@/api/types';

export const templates = sqliteTable('templates', {
  id: text().primaryKey(),
  slug: text().notNull(),
  revision: integer().notNull(),
  name: text().notNull(),
  workOrderType: text().$type<GuideTemplate['workOrderType']>().notNull().default('install'),
  icon: text().$type<GuideTemplate['icon']>().notNull(),
  estimatedMinutes: integer().notNull(),
  appliesToModels: text({ mode: 'json' }).$type<string[]>().notNull(),
  minFirmware: text().notNull(),
  selfInstallAllowed: integer({ mode: 'boolean' }).notNull(),
  steps: text({ mode: 'json' }).$type<GuideTemplate['steps']>().notNull(),
  sensorRanges: text({ mode: 'json' }).$type<GuideTemplate['sensorRanges']>().notNull(),
  inputTests: text({ mode: 'json' }).$type<GuideTemplate['inputTests']>().notNull().default([]),
  wiredIgnition: integer({ mode: 'boolean' }).notNull().default(false),
  recommendedParameters: text({ mode: 'json' })
    .$type<GuideTemplate['recommendedParameters']>()
    .notNull(),
});

export const libraryDocuments = sqliteTable('library_documents', {
  id: text().primaryKey(),
  title: text().notNull(),
  deviceModels: text({ mode: 'json' }).$type<string[]>().notNull(),
  fileName: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  sha256: text().notNull(),
  remoteKey: text().notNull(),
});

export type Step = GuideTemplate['steps'][number];
export type Requirement = Step['requirements'][number];
export type LibraryDocument = typeof libraryDocuments.$inferSelect;
