import { createContext } from 'react';

import type { ApiClient } from '../api/client';
import type { AccountServices } from '../services/account/createAccountServices';
import type { AppServices } from '../services/createAppServices';
import { useRequiredContext } from './useRequiredContext';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

/** Throws when no account is signed in. */
export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountServicesContext, 'AccountServicesContext');
}

export function useApi(): ApiClient {
  return useAccountServices().api;
}
