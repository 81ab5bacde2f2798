import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PanelState } from '../../stack';
import { apiUrl } from '../launchParameters';

export type FaultMode = PanelState['faultMode'];

const POLL_INTERVAL_MS = 1000;

/** Calls a control route of the fault proxy. Airplane mode does not apply. */
async function requestProxy(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(`${apiUrl}/__dev/${path}`, init);
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}`);
  return response;
}

export async function putFaultMode(faultMode: FaultMode): Promise<void> {
  await requestProxy('fault-mode', {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ faultMode }),
  });
}

export function useProxyState(): UseQueryResult<PanelState> {
  return useQuery({
    queryKey: ['proxyState'],
    queryFn: async () => (await requestProxy('state')).json(),
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
  });
}
