import { Fragment } from 'react';

/** A phone's own stack moves the focus between screens. */
export const FocusKeeper = Fragment;
