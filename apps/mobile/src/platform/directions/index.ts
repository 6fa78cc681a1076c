import { Linking, Platform } from 'react-native';
import { directionsLink, phoneSystemOf, type Destination } from './link';

export type { Destination };

/** False where no navigation app can be opened. */
export async function openDirections(to: Destination): Promise<boolean> {
  const { OS } = Platform;
  const system = OS === 'ios' || OS === 'android' ? OS : phoneSystemOf(navigator.userAgent);
  if (!system) return false;
  return Linking.openURL(directionsLink(to, system)).then(
    () => true,
    () => false,
  );
}
