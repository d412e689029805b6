import { createContext, use } from 'react';
import type { PhoneServices } from '@/mobile/services/phone/types';

export const PhoneContext = createContext<PhoneServices | null>(null);

export function usePhone() {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone needs the app root above it');
  return phone;
}
