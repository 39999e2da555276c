import { waitForReports } from './admin';
import type { Simulation } from './Simulation';

const LATENCIES_MS = [20, 20, 200, 200, 1_000, 4_000];
const LATE_DELIVERY_DELAYS_MS = [5_000, 25_000, 45_000];
const PORTAL_PAGE = '<html><body>Sign in to the Wi-Fi network</body></html>';

function rejectRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

async function truncateBody(response: Response) {
  const bytes = await response.arrayBuffer();
  return bytes.byteLength === 0 ? response : new Response(bytes.slice(0, -2), response);
}

/** `send` delivers the request now, and `sendLate` after the phone's timeout may have passed. */
const FAULTS = {
  dropRequest: rejectRequest,
  dropResponse: ({ send }) => send().then(rejectRequest),
  sendConcurrentDuplicate: ({ send }) => send(2),
  sendLateDuplicate: ({ send, sendLate }) => send().finally(sendLate),
  hangBeforeDelivery: ({ sendLate }) => new Promise(sendLate),
  hangAfterDelivery: ({ send }) => send().then(() => new Response(new ReadableStream())),
  respondWith503: () =>
    Response.json({ code: 'database_unavailable', message: '' }, { status: 503 }),
  respondWith502AfterDelivery: ({ send }) => send().then(() => new Response('', { status: 502 })),
  respondWithHtml: () => new Response(PORTAL_PAGE, { headers: { 'Content-Type': 'text/html' } }),
  truncateResponse: ({ send }) => send().then(truncateBody),
};

/** One phone's connection to the real API. Simulated time stops while the server works. */
export class Network {
  faultProbability = 0;

  constructor(
    private readonly simulation: Simulation,
    private readonly phoneName: string,
  ) {}

  fetch = async (resource: RequestInfo, init?: RequestInit): Promise<Response> => {
    const { random } = this.simulation;
    const request = new Request(resource, init);
    const label = `${this.phoneName} ${request.method} ${new URL(request.url).pathname}`;
    const send = (copyCount = 1) => this.exchangeMessages(label, request, LATENCIES_MS, copyCount);
    const sendLate = () => void this.exchangeMessages(label, request, LATE_DELIVERY_DELAYS_MS, 1);
    if (!random.drawBoolean(this.faultProbability)) return send();

    const [faultName, injectFault] = random.drawItem(Object.entries(FAULTS));
    this.simulation.logEvent(`  ${label}: ${faultName}`);
    return injectFault({ send, sendLate });
  };

  private exchangeMessages(label: string, request: Request, delaysMs: number[], copyCount: number) {
    const { clock, random } = this.simulation;
    return new Promise<Response>((resolve) => {
      clock.startTimer(async () => {
        const response = await this.deliverRequest(label, request, copyCount);
        clock.startTimer(() => resolve(response), random.drawItem(LATENCIES_MS));
      }, random.drawItem(delaysMs));
    });
  }

  private async deliverRequest(label: string, request: Request, copyCount: number) {
    await this.simulation.assertNoFalseSynced();
    const { url, method, headers } = request;
    const body = request.body && Buffer.from(await request.clone().arrayBuffer());
    const items = url.endsWith('/sync/push') ? JSON.parse(body.toString()).items : [];
    const entities = items.map(({ entity, op }) => (op === 'delete' ? `-${entity}` : entity));

    const copies = Array.from({ length: copyCount }, async () => {
      const response = await fetch(url, { method, headers, body });
      const bytes = Buffer.from(await response.arrayBuffer());
      const errorCode = /"code":"(\w+)"/.exec(response.ok ? '' : bytes.toString())?.[1] ?? '';
      this.simulation.logEvent(`  ${label} ${entities} -> ${response.status} ${errorCode}`);
      expect(response.status).toBeLessThan(500);
      return new Response(bytes.length === 0 ? null : bytes, { status: response.status });
    });
    const [response] = await Promise.all(copies);
    if (entities.includes('completion')) await waitForReports();
    return response;
  }
}
