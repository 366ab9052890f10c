import { createContext, useContext } from 'react';

export const PhoneContext = createContext(null);

/** What outlives any one account: `{ server, accounts }`. */
export const usePhone = () => useContext(PhoneContext);
