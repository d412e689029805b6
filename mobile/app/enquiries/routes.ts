import { strings } from '@/mobile/constants/strings';
import { lazyRoute } from '../lazyRoute';

export type EnquiryParams = { packageId?: string } | undefined;

export const enquiriesRoutes = {
  Enquiry: lazyRoute<EnquiryParams>({
    title: strings.enquiries.title,
    link: 'enquiry',
    load: () => require('./EnquiryScreen').EnquiryScreen,
  }),
};
