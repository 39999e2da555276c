export interface Scenario {
  id: string;
  label: string;
}

export interface SimulatedTracker {
  imei: string;
  plate: string | null;
  scenario: string;
  connected: boolean;
}

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return response;
}

export async function listScenarios(simulatorUrl: string): Promise<Scenario[]> {
  return (await sendRequest(`${simulatorUrl}/scenarios`)).json() as Promise<Scenario[]>;
}

export async function listTrackers(simulatorUrl: string): Promise<SimulatedTracker[]> {
  return (await sendRequest(`${simulatorUrl}/trackers`)).json() as Promise<SimulatedTracker[]>;
}

export async function setScenario(
  simulatorUrl: string,
  imei: string,
  scenario: string,
): Promise<void> {
  await sendRequest(`${simulatorUrl}/trackers/${imei}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ scenario }),
  });
}
