import noop from 'lodash/noop';

import type { ApiSchemas, Identity } from '@/types/records';

import { hasErrorCode } from './api/ApiError';
import { createApiClient } from './api/client';
import type { Runtime } from './runtime';
import type { AccountSession } from './session/types';

async function authenticate(runtime: Runtime, path: string, credentials: object): Promise<void> {
  const { dependencies } = runtime;
  const body = { ...credentials, device_name: dependencies.deviceName };
  const { data } = await createApiClient(dependencies).post<ApiSchemas['TokenResponse']>(
    path,
    body,
  );
  await startSessionWithToken(runtime, data.token);
}

async function startSessionWithToken(runtime: Runtime, token: string): Promise<void> {
  const { data: identity } = await createApiClient(runtime.dependencies, { token }).get<Identity>(
    '/me',
  );
  await runtime.sessionManager.startSession(token, identity);
}

async function enterAgency(
  runtime: Runtime,
  session: AccountSession,
  path: string,
  body: object,
): Promise<void> {
  try {
    await session.api.post(path, body);
  } catch (error) {
    // An earlier attempt whose response was lost, or another device, has already succeeded.
    if (!hasErrorCode(error, 'already_member')) {
      throw error;
    }
  }
  await startSessionWithToken(runtime, session.token);
}

export function signIn(runtime: Runtime, request: ApiSchemas['LoginRequest']): Promise<void> {
  return authenticate(runtime, '/auth/login', request);
}

export function createAccount(
  runtime: Runtime,
  request: ApiSchemas['RegisterRequest'],
): Promise<void> {
  return authenticate(runtime, '/auth/register', request);
}

export async function requestPasswordReset(
  runtime: Runtime,
  request: ApiSchemas['PasswordResetRequest'],
): Promise<void> {
  await createApiClient(runtime.dependencies).post('/auth/password-reset', request);
}

/** Sets the password and signs in. */
export function confirmPasswordReset(
  runtime: Runtime,
  request: ApiSchemas['ConfirmPasswordResetRequest'],
): Promise<void> {
  return authenticate(runtime, '/auth/password-reset/confirm', request);
}

export function createAgency(
  runtime: Runtime,
  session: AccountSession,
  request: ApiSchemas['CreateAgencyRequest'],
): Promise<void> {
  return enterAgency(runtime, session, '/agencies', request);
}

export function joinAgency(
  runtime: Runtime,
  session: AccountSession,
  request: ApiSchemas['JoinAgencyRequest'],
): Promise<void> {
  return enterAgency(runtime, session, '/agencies/join', request);
}

export async function signOut(runtime: Runtime, { token }: { token: string }): Promise<void> {
  // Signing out works offline. A token that the server never hears about expires unused.
  createApiClient(runtime.dependencies, { token }).post('/auth/logout').catch(noop);
  await runtime.sessionManager.endSession('signed_out');
}
