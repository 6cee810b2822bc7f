import type { PhotoSelection } from './photos';

/** The route params of a form that reopens after the system killed the process. */
export interface DraftParams<Values> {
  draftValues?: Values;
  /** The values that the form first opened with. A format 1 draft lacks them. */
  initialValues?: Values;
}

/** The route that reopens a form with its unsaved values. */
export interface FormDraft {
  name: string;
  params: DraftParams<{ photo?: PhotoSelection | null }> & { colonyId?: string };
}
