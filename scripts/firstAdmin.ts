import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { toE164 } from '@/domain/phone';

/** Runs with the project owner's own Google credentials, since no admin exists yet to ask. */
async function makeFirstAdmin(projectId?: string, typedPhone = '') {
  const phone = toE164(typedPhone);
  if (!projectId || !phone)
    throw new Error('Use it like this: npm run first-admin -- PROJECT_ID PHONE');
  const auth = getAuth(initializeApp({ projectId }));
  await auth.setCustomUserClaims((await auth.getUserByPhoneNumber(phone)).uid, { role: 'admin' });
  console.log(`${phone} is now an admin of ${projectId}.`);
}

makeFirstAdmin(...process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
