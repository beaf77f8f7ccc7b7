import { createContext } from 'react';

export interface SaveError {
  error: Error;
  /** Called by a field that displays `error`, so that the form's footer omits it. */
  markErrorDisplayed: (error: Error) => void;
}

/** The error of the enclosing `OnlineFormScreen`'s latest save, or null if there is none. */
export const SaveErrorContext = createContext<SaveError | null>(null);
