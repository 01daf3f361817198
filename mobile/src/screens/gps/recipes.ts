import { MAX_DEVICE_ID_LENGTH } from '@ambufleet/core/api/gps';

export const FEED_KINDS = { traccar: 'Traccar', phone: 'Phone', custom: 'Own system' } as const;
export type FeedKind = keyof typeof FEED_KINDS;

export interface Recipe {
  before: string;
  snippet: string;
  after: string;
  settings?: string;
  /** A link that holds the same settings, to be scanned. */
  scan?: string;
}

/** Traccar Client's own names, as a link and as its screen give them. As installed, it stops when parked and trusts masts. */
const CLIENT_SETTINGS = [
  ['accuracy=highest', 'Location accuracy: Highest'],
  ['distance=0', 'Distance: 0'],
  ['interval=10', 'Interval: 10'],
  ['heartbeat=60', 'Stationary heartbeat: 60'],
  ['buffer=true', 'Advanced, Offline buffering: on'],
  ['wakelock=true', 'Advanced, Wake lock: on'],
  ['stop_detection=false', 'Advanced, Stop detection: off'],
];

/** How to point each kind of sender at this server. */
export function recipeFor(kind: FeedKind, server: string, key: string): Recipe {
  switch (kind) {
    case 'traccar':
      return {
        before:
          'Point your trackers, AIS-140 ones included, at Traccar. Add these lines to its traccar.xml, and restart it.',
        snippet: [
          "<entry key='database.registerUnknown'>true</entry>",
          // As installed, it still drops an id that has a hyphen or over 15 characters.
          `<entry key='database.registerUnknown.regex'>[\\w-]{3,${MAX_DEVICE_ID_LENGTH}}</entry>`,
          "<entry key='forward.type'>json</entry>",
          `<entry key='forward.url'>${server}/gps/traccar</entry>`,
          `<entry key='forward.header'>Authorization: Bearer ${key}</entry>`,
          "<entry key='forward.retry.enable'>true</entry>",
          // The wait doubles with each try, so twelve of them span 68 minutes.
          "<entry key='forward.retry.delay'>1000</entry>",
          "<entry key='forward.retry.count'>12</entry>",
          "<entry key='forward.retry.limit'>100000</entry>",
        ].join('\n'),
        after:
          'Each tracker then shows here as an unknown device. Attach it to its vehicle. While this server is down, Traccar keeps up to 100,000 positions for an hour.',
      };
    case 'phone':
      return {
        before:
          'Install Traccar Client on a phone that stays in the vehicle. Give it this server URL and these settings, without which it goes silent when parked.',
        snippet: `${server}/gps/osmand/${key}`,
        settings: CLIENT_SETTINGS.map(([, typed]) => `• ${typed}`).join('\n'),
        scan: `${server}/gps/osmand/${key}?${CLIENT_SETTINGS.map(([linked]) => linked).join('&')}`,
        after:
          'Switch tracking on, turn off its battery optimisation and keep it charging. The phone then shows here as an unknown device. Attach it to its vehicle.',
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
