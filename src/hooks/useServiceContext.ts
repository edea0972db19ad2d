import { createContext, useContext } from 'react';

import type { ServiceContext } from '../services/serviceContext';

const ReactServiceContext = createContext<ServiceContext | null>(null);

export const ServiceContextProvider = ReactServiceContext.Provider;

export function useServiceContext(): ServiceContext {
  const context = useContext(ReactServiceContext);
  if (!context) throw new Error('useServiceContext requires a ServiceContextProvider ancestor');
  return context;
}
