import { fetch } from 'expo/fetch';

import { fetchText } from './fetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const URL = 'https://api.example.com/sync/pull';

function mockResponse(status, readText) {
  const headers = new Headers({ 'Retry-After': '30' });
  jest.mocked(fetch).mockResolvedValue({ status, headers, text: readText });
}

it('keeps the status, headers and body of the response', async () => {
  mockResponse(429, async () => '{"code":"too_many_attempts"}');

  const response = await fetchText(URL);

  expect(response.status).toBe(429);
  expect(response.headers.get('Retry-After')).toBe('30');
  expect(await response.json()).toEqual({ code: 'too_many_attempts' });
});

it('accepts a response with no content', async () => {
  mockResponse(204, async () => '');

  expect((await fetchText(URL)).status).toBe(204);
});

it("rejects when the request's signal aborts while the body is stalled", async () => {
  const controller = new AbortController();
  mockResponse(200, () => new Promise(() => setTimeout(() => controller.abort())));

  const request = new Request(URL, { signal: controller.signal });

  await expect(fetchText(request)).rejects.toThrow('aborted');
});
