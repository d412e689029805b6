import { setDoc } from 'firebase/firestore';
import type { Enquiry } from '@/domain/support';
import { isConnectionError } from '@/mobile/services/errors';
import { acknowledged, docRef, readDoc } from './firestore';

export async function createEnquiry(enquiry: Enquiry) {
  try {
    await acknowledged(() => setDoc(docRef('enquiries', enquiry.id), enquiry));
    return enquiry;
  } catch (error) {
    if (isConnectionError(error)) throw error;
    // The rules refuse a second write, so a try that seemed to time out may have arrived.
    const arrived = await readDoc<Enquiry>('enquiries', enquiry.id);
    if (!arrived) throw error;
    return arrived;
  }
}
