import type { Category } from '@/domain/excursions/categories';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  heritage: 'library-outline',
  cruises: 'boat-outline',
  adventure: 'trail-sign-outline',
  nature: 'leaf-outline',
  food: 'restaurant-outline',
  culture: 'musical-notes-outline',
  city: 'business-outline',
};
