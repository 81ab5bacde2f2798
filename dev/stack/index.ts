export { type ApiClient, createApiClient, type SignInResult } from './apiClient';
export { fetchProjectResults, type ProjectResults } from './projectResults';
export type { PanelState, TestLogin } from './proxy/panelRouter';
export type { RequestLogEntry } from './proxy/requestLog';
export type { FaultProxy } from './proxy/startFaultProxy';
export type { Stack } from './startStack';
export { startTemporaryStack } from './startTemporaryStack';
