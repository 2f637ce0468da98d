import { createContext } from 'react';

/** False inside the form of a task for someone else, to which the user's quiet hours do not apply. */
export const IsOwnTaskContext = createContext(true);
