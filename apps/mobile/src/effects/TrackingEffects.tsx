/** Mounted once while a user is signed in, inside the navigation container. */
export function TrackingEffects(): null {
  return null;
}
