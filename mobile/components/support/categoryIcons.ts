import type { SupportTicket } from '@/domain/support';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<SupportTicket['category'], IconName> = {
  cancel: 'close-circle-outline',
  modify: 'swap-horizontal',
  payment: 'card-outline',
  app_issue: 'flag-outline',
  other: 'chatbubble-outline',
};
