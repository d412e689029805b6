import type { Enquiry } from '@/domain/support';
import { createDoc } from './firestore';

export const createEnquiry = (enquiry: Enquiry) => createDoc('enquiries', enquiry);
