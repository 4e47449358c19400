/** A development build may use plain HTTP; a release sends its token over TLS alone. */
export function readServerAddress(
  setting: string | undefined,
  allowHttp: boolean
) {
  const url = setting?.trim().replace(/\/+$/, '');
  if (!url) return { problem: 'missing' } as const;
  const pattern = allowHttp ? /^https?:\/\/[^/\s]/i : /^https:\/\/[^/\s]/i;
  return pattern.test(url) ? { url } : ({ problem: 'notHttps' } as const);
}
