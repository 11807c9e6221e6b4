export const API_PORT = 5100;
export const INBOX_PORT = 5101;
export const SMTP_PORT = 5125;
