import { describe, expect, it } from 'vitest';
import { formatEmailUrl, formatSmsUrl } from './message-urls';

describe('formatEmailUrl', () => {
  it('encodes URL delimiters in the address, subject and body', () => {
    const url = formatEmailUrl({
      address: 'kim+work@example.org',
      subject: 'Ready?',
      body: 'Kim&cc=x #ABCD',
    });

    expect(url).toBe(
      'mailto:kim%2Bwork@example.org?subject=Ready%3F&body=Kim%26cc%3Dx%20%23ABCD',
    );
  });

  it('encodes a line break as CRLF', () => {
    const url = formatEmailUrl({
      address: 'kim@example.org',
      subject: 'Invite',
      body: 'One\nTwo',
    });

    expect(url).toContain('body=One%0D%0ATwo');
  });
});

describe('formatSmsUrl', () => {
  it.each([
    ['ios', 'sms:+61491570006&body=Kim%20%26%20Co%20%23ABCD'],
    ['android', 'sms:+61491570006?body=Kim%20%26%20Co%20%23ABCD'],
  ])('uses the body separator of %s', (platform, expectedUrl) => {
    const message = { phone: '+61 491 570-006', body: 'Kim & Co #ABCD' };

    expect(formatSmsUrl(message, platform)).toBe(expectedUrl);
  });
});
