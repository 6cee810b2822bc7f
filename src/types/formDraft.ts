import type { PhotoSelection } from './photos';

/** The route that reopens a form with the values that it held. */
export interface FormDraft {
  name: string;
  params: { draftValues: { photo?: PhotoSelection | null } };
}
