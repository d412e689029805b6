import { MINUTE, todayInIndia } from '@/domain/time';
import { useNow } from '../useNow';

export const useToday = () => todayInIndia(useNow(MINUTE));
