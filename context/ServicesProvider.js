import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export default function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {typeof import('../services').deviceServices} */
export function useServices() {
  return useContext(ServicesContext);
}
