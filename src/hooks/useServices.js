import { useContext } from 'react';
import { ServicesContext } from '../contexts/ServicesContext';

export function useServices() {
  return useContext(ServicesContext);
}
