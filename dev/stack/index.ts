export { type ApiClient, createApiClient, type SignInResult } from './apiClient';
export type { MailCatcher, MailMessage } from './mailCatcher';
export type { Fault, FaultRule } from './proxy/faults';
export type { PanelState, TestLogin } from './proxy/panelRouter';
export type { RequestLogEntry } from './proxy/requestLog';
export type { FaultProxy } from './proxy/startFaultProxy';
export type { ServerSettings } from './serverProcesses';
export { type Stack, type StackOptions, startStack } from './startStack';
export { startTemporaryStack } from './startTemporaryStack';
