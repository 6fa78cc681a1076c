import type { NewLoad } from '@freight-match/core';
import type { PhotoUpload } from '../../../components/photos/use-photo-upload';
import type { Form } from '../../../forms';
import type { Draft, Step } from './draft';

export interface StepProps {
  form: Form<Draft, NewLoad>;
  upload: PhotoUpload;
  /** Goes back to a step, from which Continue leads to the review again. */
  change: (step: Step) => void;
}
