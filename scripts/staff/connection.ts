import { mkdirSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { Action, Area, InputOf, Reply, ResultOf } from '@/domain/contract';
import { Refusal } from '@/domain/refusal';

export interface Project {
  functionsUrl: string;
  /** What goes before the name of a Google sign-in host: "https://", or an emulator's address. */
  authPrefix: string;
  apiKey: string;
}

interface Login extends Project {
  refreshToken: string;
}

export type Call = <A extends Area, N extends Action<A>>(
  area: A,
  action: N,
  input: InputOf<A, N>,
) => Promise<ResultOf<A, N>>;

const loginFile = () => process.env.PADAAV_STAFF_LOGIN ?? '.local/staff-login.json';

async function post<T>(url: string, body: object, idToken?: string): Promise<T> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Refusal('not_connected', `Could not reach ${new URL(url).host}.`);
  });
  const answer = (await response.json().catch(() => ({}))) as T & { error?: { message?: string } };
  if (response.ok) return answer;
  throw new Refusal('invalid', answer.error?.message ?? `The server answered ${response.status}.`);
}

function caller({ functionsUrl }: Project, idToken?: string): Call {
  return async (area, action, input) => {
    const url = `${functionsUrl}/${area}`;
    const reply = await post<{ result: Reply<never> }>(url, { data: { action, input } }, idToken);
    return reply.result.result;
  };
}

/** Staff sign in as travelers do, with a code sent to their phone. */
export async function logIn(project: Project, phone: string, readCode: () => Promise<string>) {
  const call = caller(project);
  await call('account', 'sendCode', { phone });
  const { token } = await call('account', 'verifyCode', { phone, code: await readCode() });
  const { refreshToken } = await post<Pick<Login, 'refreshToken'>>(
    `${project.authPrefix}identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${project.apiKey}`,
    { token, returnSecureToken: true },
  );
  mkdirSync(dirname(loginFile()), { recursive: true });
  writeFileSync(loginFile(), JSON.stringify({ ...project, refreshToken }), { mode: 0o600 });
}

export function logOut(): void {
  rmSync(loginFile(), { force: true });
}

let signedIn: Promise<Call> | undefined;

async function resume(): Promise<Call> {
  if (!existsSync(loginFile())) {
    throw new Refusal('signed_out', 'Sign in first. docs/staff.md says how.');
  }
  const login = JSON.parse(readFileSync(loginFile(), 'utf8')) as Login;
  const { id_token } = await post<{ id_token: string }>(
    `${login.authPrefix}securetoken.googleapis.com/v1/token?key=${login.apiKey}`,
    { grant_type: 'refresh_token', refresh_token: login.refreshToken },
  );
  return caller(login, id_token);
}

/** Calls the server as the member of staff who is signed in. */
export const call: Call = async (...request) => (await (signedIn ??= resume()))(...request);
