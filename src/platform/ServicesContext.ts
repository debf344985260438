import { createContext, use } from 'react';
import type { AppServices, FillServices } from './types';

export const ServicesContext = createContext<AppServices | FillServices | null>(
  null,
);

export function useFillServices(): AppServices | FillServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('ServicesContext has no provider');
  }
  return services;
}

export function useAppServices(): AppServices {
  const services = useFillServices();
  if (!('billing' in services)) {
    throw new Error('ServicesContext holds FillServices; expected AppServices');
  }
  return services;
}
