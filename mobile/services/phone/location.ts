import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { MINUTE } from '@/domain/time';
import type { Coordinates } from './types';

export async function locate(): Promise<Coordinates | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  try {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: 5 * MINUTE })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  } catch {
    // Location is switched off on the phone, which to the traveler is the same as not allowing it.
    return null;
  }
}
