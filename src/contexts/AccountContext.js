import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** Returns the signed-in account (see openAccount), or null on the sign-in screens. */
export const useAccount = () => useContext(AccountContext);
