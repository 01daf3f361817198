export const FEED_KINDS = { traccar: 'Traccar', phone: 'Phone', custom: 'Own system' } as const;
export type FeedKind = keyof typeof FEED_KINDS;

export interface Recipe {
  before: string;
  snippet: string;
  after: string;
}

/** How to point each kind of sender at this server. */
export function recipeFor(kind: FeedKind, server: string, key: string): Recipe {
  switch (kind) {
    case 'traccar':
      return {
        before:
          'Point your trackers, AIS-140 ones included, at Traccar. Add these lines to its traccar.xml, and restart it.',
        snippet: [
          "<entry key='forward.type'>json</entry>",
          `<entry key='forward.url'>${server}/gps/traccar</entry>`,
          `<entry key='forward.header'>Authorization: Bearer ${key}</entry>`,
          "<entry key='forward.retry.enable'>true</entry>",
        ].join('\n'),
        after: 'Each tracker then shows here as an unknown device. Attach it to its vehicle.',
      };
    case 'phone':
      return {
        before:
          'Install Traccar Client on a phone that stays in the vehicle, and give it this as its server URL.',
        snippet: `${server}/gps/osmand/${key}`,
        after:
          'Switch tracking on. The phone then shows here as an unknown device. Attach it to its vehicle.',
      };
    case 'custom':
      return {
        before: 'Post up to 5,000 fixes at a time. Each may also carry speedKmh, heading, ignition and acOn.',
        snippet: [
          `curl ${server}/gps/fixes \\`,
          `  -H 'Authorization: Bearer ${key}' \\`,
          "  -H 'Content-Type: application/json' \\",
          `  -d '{"fixes": [{"deviceId": "amb-1", "at": '$(date +%s)', "lat": 26.9, "lon": 75.8}]}'`,
        ].join('\n'),
        after: 'The time is ISO 8601 or epoch seconds. To play a CSV of fixes, use ambufleet replay.',
      };
  }
}

export function isLoopback(server: string): boolean {
  return /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/.test(server);
}
