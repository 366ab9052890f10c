import { createContext, useContext } from 'react';

export const PhoneContext = createContext(null);

/** What outlives any one account: `{ server, accounts, settings }`. */
export const usePhone = () => useContext(PhoneContext);
