export interface EmailMessage {
  address: string;
  subject: string;
  body: string;
}

/** RFC 6068 requires CRLF line breaks and a literal "@" before the domain. */
export function formatEmailUrl({
  address,
  subject,
  body,
}: EmailMessage): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export interface SmsMessage {
  phone: string;
  body: string;
}

/** iOS expects "&" before the body, and Android "?". `platform` is `Platform.OS`. */
export function formatSmsUrl(
  { phone, body }: SmsMessage,
  platform: string,
): string {
  const recipient = phone.replace(/[^\d+]/g, '');
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${recipient}${separator}body=${encodeURIComponent(body)}`;
}
