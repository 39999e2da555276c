import { normalizeIdentifier } from '@/domain/identifiers';

import { buildWorkOrder } from './builders';
import { buildUser } from './createTestContext';
import { buildRowSet } from './rowSets';

export function buildPullPage({ vehicles = [], devices = [], ...overrides } = {}) {
  return {
    cursor: 'cursor-1',
    epoch: 'epoch-1',
    serverTime: '2026-03-02T09:00:00Z',
    hasMore: false,
    remainingCount: 0,
    companies: [],
    vehicles: buildRowSet(
      vehicles.map((vehicle) => ({
        ...vehicle,
        normalizedPlate: normalizeIdentifier(vehicle.plate),
      })),
    ),
    devices: buildRowSet(devices),
    templates: [],
    libraryDocuments: [],
    workOrders: [],
    mountings: [],
    tombstones: [],
    ...overrides,
  };
}

export function buildOrderAggregate(overrides = {}) {
  return buildWorkOrder({
    deviceLinks: [],
    deviceRemovals: [],
    stepResults: [],
    notes: [],
    attachments: [],
    commands: [],
    diagnosticRuns: [],
    reviewFlags: [],
    sensorCalibrations: [],
    handovers: [],
    ...overrides,
  });
}

export function buildPushResult({ id, entity, entityId, version }) {
  const isHeader = entity === 'workOrder';
  return {
    id,
    entityId,
    version: isHeader ? version + 1 : null,
    number: isHeader ? 'WO-1042' : null,
  };
}

export function buildErrorResponse(status, code, fields = {}) {
  return Response.json({ code, message: code, ...fields }, { status });
}

/** A push handler that applies items up to the first of `entity`, and refuses that one. */
export function refusePushOf(entity, status, code, fields = {}) {
  return ({ items }) => {
    const index = items.findIndex((item) => item.entity === entity);
    if (index === -1) return { results: items.map(buildPushResult) };
    const results = items.slice(0, index).map(buildPushResult);
    return buildErrorResponse(status, code, { results, failedItemId: items[index].id, ...fields });
  };
}

export const DEFAULT_HANDLERS = {
  '/auth/login': () => ({ accessToken: 'access-1', refreshToken: 'refresh-1', user: buildUser() }),
  '/auth/refresh': () => ({ accessToken: 'access-2', refreshToken: 'refresh-2' }),
  '/sync/pull': () => buildPullPage(),
  '/sync/push': ({ items }) => ({ results: items.map(buildPushResult) }),
  '/media': ({ attachmentId }) => ({ remoteKey: `key-${attachmentId}` }),
};

async function readInput(request) {
  const contentType = request.headers.get('Content-Type');
  if (contentType === null) return Object.fromEntries(new URL(request.url).searchParams);
  const isJson = contentType === 'application/json';
  return isJson ? request.json() : Object.fromEntries(await request.formData());
}

/**
 * Scripted responses that accept everything by default. A handler takes the request's body or
 * query and the `Request`, and returns a `Response` or the JSON of a 200 response.
 */
export function createFakeServer() {
  const handlers = { ...DEFAULT_HANDLERS };
  const requests = [];

  async function fetch(resource, init) {
    const request = new Request(resource, init);
    const path = new URL(request.url).pathname;
    const input = await readInput(request);
    requests.push({ path, input });
    const output = (await handlers[path]?.(input, request)) ?? buildErrorResponse(404, 'not_found');
    return output instanceof Response ? output : Response.json(output);
  }

  function listInputs(path) {
    return requests.filter((request) => request.path === path).map((request) => request.input);
  }

  function listPushedItems() {
    return listInputs('/sync/push').flatMap((input) => input.items);
  }

  return { handlers, fetch, listInputs, listPushedItems };
}
