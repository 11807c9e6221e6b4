import { API_PORT, INBOX_PORT } from './ports';

export interface DevAddresses {
  apiUrl: string;
  inboxUrl: string;
}

/** The addresses that `npm run dev` and `npm run demo` serve on `hostname`. */
export function getDevAddresses(hostname: string): DevAddresses {
  return { apiUrl: `http://${hostname}:${API_PORT}`, inboxUrl: `http://${hostname}:${INBOX_PORT}` };
}
