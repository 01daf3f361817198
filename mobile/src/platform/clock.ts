import { SECOND } from '@ambufleet/core/time';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { secureStorage } from './secureStorage';
import { storeValue } from './store';

const KEY = 'ambufleet.clockOffset';

/** Kept between launches, since a driver may start the app with no network. */
const offset = storeValue('clockOffset', Number(secureStorage.read(KEY)) || 0);

export function toServerTime(deviceTime: number): number {
  return deviceTime + offset.get();
}

/** The server's time in epoch milliseconds, however wrong the device's clock is. */
export function serverNow(): number {
  return toServerTime(Date.now());
}

/** `sentAt` and `answeredAt` are by the device's clock. A difference that the delay could explain is ignored. */
export function correctClock(serverTime: number, sentAt: number, answeredAt: number): void {
  const measured = Math.round(serverTime - (sentAt + answeredAt) / 2);
  if (Math.abs(measured - offset.get()) <= (answeredAt - sentAt) / 2) return;
  secureStorage.write(KEY, String(measured));
  offset.set(measured);
}

/** The server's time, refreshed every `interval`. */
export function useNow(interval = 10 * SECOND): number {
  const [now, setNow] = useState(serverNow);
  const correction = useSelector(offset.select);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    tick();
    const timer = setInterval(tick, interval);
    return () => clearInterval(timer);
  }, [interval, correction]);
  return now;
}
