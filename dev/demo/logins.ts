import type { TestLogin } from '../stack';

export const CONTRACTOR: TestLogin = {
  email: 'contractor@example.com',
  displayName: 'Demo Contractor',
  description: 'All three projects',
};

export const TEAMMATE: TestLogin = {
  email: 'teammate@example.com',
  displayName: 'Demo Teammate',
  description: 'Riverside Medical only',
};

export const NEWCOMER: TestLogin = {
  email: 'newcomer@example.com',
  displayName: 'Demo Newcomer',
  description: 'No projects',
};

export const DEMO_LOGINS = [CONTRACTOR, TEAMMATE, NEWCOMER];
