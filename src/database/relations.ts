import { relations } from 'drizzle-orm';

import { attachments, orderNotes, reviewFlags, stepResults } from './schema/evidence';
import { commands, diagnosticRuns, handovers, sensorCalibrations } from './schema/tracker';
import { workOrders } from './schema/workOrders';

const childTables = {
  stepResults,
  orderNotes,
  attachments,
  commands,
  diagnosticRuns,
  reviewFlags,
  sensorCalibrations,
  handovers,
};

const workOrderRelations = relations(workOrders, ({ many }) => ({
  stepResults: many(stepResults),
  notes: many(orderNotes),
  attachments: many(attachments),
  commands: many(commands),
  diagnosticRuns: many(diagnosticRuns),
  reviewFlags: many(reviewFlags),
  sensorCalibrations: many(sensorCalibrations),
  handovers: many(handovers),
}));

// Drizzle takes the columns of a `many` relation from its inverse.
const inverseRelations = Object.entries(childTables).map(([name, table]) => {
  return [
    `${name}Relations`,
    relations(table, ({ one }) => ({
      workOrder: one(workOrders, { fields: [table.workOrderId], references: [workOrders.id] }),
    })),
  ] as const;
});

/** The tables and relations that `executor.query` can read. */
export const relationalSchema = {
  workOrders,
  workOrderRelations,
  ...childTables,
  ...Object.fromEntries(inverseRelations),
};
