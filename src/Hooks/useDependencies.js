import { createContext, useContext } from 'react';

export const DependenciesContext = createContext(null);

export function useDependencies() {
  return useContext(DependenciesContext);
}
