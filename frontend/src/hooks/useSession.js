import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** The open account's session, which services take as their first argument. */
export const useSession = () => useContext(SessionContext);
