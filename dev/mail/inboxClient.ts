import axios from 'axios';

export interface MailedCode {
  /** Increases by one with each message. */
  id: number;
  email: string;
  code: string;
}

const POLL_INTERVAL_MS = 200;
const DELIVERY_TIMEOUT_MS = 60_000;

/** Newest first. */
export async function fetchMailedCodes(inboxUrl: string): Promise<MailedCode[]> {
  const response = await axios.get<MailedCode[]>(`${inboxUrl}/codes`);
  return response.data;
}

/** Runs `requestCode`, then resolves to the code that it caused to be mailed to `email`. */
export async function receiveCode(
  inboxUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousId = (await fetchMailedCodes(inboxUrl)).at(0)?.id ?? 0;
  await requestCode();
  const deadlineMs = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const message = (await fetchMailedCodes(inboxUrl)).find(
      (candidate) => candidate.id > previousId && candidate.email === email,
    );
    if (message) return message.code;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code for email=${email} within ${DELIVERY_TIMEOUT_MS} ms`);
}
