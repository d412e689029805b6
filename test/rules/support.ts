import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const OTHERS = ['other', 'guest', 'agent', 'admin'];
export const EVERYONE = ['owner', ...OTHERS];

export const userOf = (id) => ({
  id,
  phone: '+919876543210',
  name: '',
  email: null,
  preferences: { mail: true, sms: true, reminders: true },
  savedExcursions: [],
  createdAt: 1,
});

/** Loads firestore.rules into a project of this file's own, with an account for each caller. */
export function setUpRules() {
  let environment;
  let databases;

  /** Writes as the server would. */
  const store = (path, data) =>
    environment.withSecurityRulesDisabled((server) => server.firestore().doc(path).set(data));

  beforeAll(async () => {
    // The SDK logs every refusal, and most of these tests are refusals.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomBytes(8).toString('hex')}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    const signedIn = (uid, claims = {}) =>
      environment.authenticatedContext(uid, claims).firestore();
    databases = {
      owner: signedIn('owner'),
      other: signedIn('other'),
      guest: environment.unauthenticatedContext().firestore(),
      agent: signedIn('agent', { role: 'agent' }),
      admin: signedIn('admin', { role: 'admin' }),
      deleted: signedIn('deleted'),
    };
    for (const uid of EVERYONE) await store(`users/${uid}`, userOf(uid));
  });
  afterAll(() => environment.cleanup());

  const can = (caller, attempt) =>
    attempt(databases[caller]).then(
      () => true,
      (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );

  /** The owner goes last, so that the others meet the document as it was arranged. */
  async function whoCan(attempt) {
    const others = await Promise.all(OTHERS.map((caller) => can(caller, attempt)));
    const allowed = [await can('owner', attempt), ...others];
    return EVERYONE.filter((_, index) => allowed[index]);
  }

  return { store, can, whoCan };
}

/** Turns `{ field: [values] }` into one `[field, shortened value, value]` row for each value. */
export const rowsOf = (valuesByField) =>
  Object.entries(valuesByField).flatMap(([field, values]) =>
    values.map((value) => [field, JSON.stringify(value).slice(0, 40), value]),
  );

export const text = (length) => 'x'.repeat(length);
