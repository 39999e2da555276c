import createClient from 'openapi-fetch';

import type { paths } from '@/api/schema';
import type { Credentials } from '@/api/types';
import { parseRowSet } from '@/testing/rowSets';

import { getUrl } from '../../dev/stack/settings';
import { e2eSettings } from '../support/settings';

/** Resolves to what the server holds for `login`, independently of the app. */
export async function fetchServerRecords({ email, password }: Credentials, settings = e2eSettings) {
  const client = createClient<paths>({ baseUrl: getUrl(settings, 'api') });
  const tokens = await client.POST('/auth/login', { body: { email, password } });
  const headers = { Authorization: `Bearer ${tokens.data.accessToken}` };
  const { data: page } = await client.GET('/sync/pull', { headers });
  return { ...page, vehicles: parseRowSet(page.vehicles), devices: parseRowSet(page.devices) };
}

export async function fetchTemplate(login: Credentials, name: string, settings = e2eSettings) {
  const { templates } = await fetchServerRecords(login, settings);
  return templates.find((template) => template.name === name);
}
