import { useWindowDimensions } from 'react-native';
import { breakpoints, space } from '../theme';

export interface Layout {
  /** A small phone, where parts that usually share a row are stacked. */
  narrow: boolean;
  /** A tablet or a desk: wider gutters, and dialogs instead of sheets. */
  roomy: boolean;
  /** A desk: the rail replaces the tabs, and a list sits beside its map. */
  wide: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const roomy = width >= breakpoints.roomy;
  return {
    narrow: width < breakpoints.narrow,
    roomy,
    wide: width >= breakpoints.wide,
    gutter: roomy ? space.xxxl : space.lg,
  };
}
