import { sampleBooking } from '../../testing/samples';
import { describeAudit } from '../../text/auditWording';
import { journeyOf } from './wording';

test.each([
  ['Bani Park, Jaipur', 'Bani Park'],
  ['11, Vaishali Nagar, Jaipur', '11, Vaishali Nagar'],
  ['B-12, 4, Sector 7, Jaipur', 'B-12, 4, Sector 7'],
  ['11, वैशाली नगर, जयपुर', '11, वैशाली नगर'],
  ['26.91, 75.79', '26.91, 75.79'],
])('a list shortens "%s" to "%s"', (address, short) => {
  const stops = ['pickup', 'drop'].map((kind) => ({ kind, address }));
  expect(journeyOf(sampleBooking({ stops }))).toBe(`${short} → ${short}`);
  expect(journeyOf(sampleBooking({ stops: stops.slice(0, 1) }))).toBe(`${short} → drop to come`);
});

test.each([
  [{ action: 'assigned', from: 'pending', to: 'dispatched' }, 'Assigned'],
  [{ action: 'fare_adjusted', from: '₹1,300', to: '₹1,100' }, 'Fare adjusted: ₹1,300 → ₹1,100'],
  [
    { action: 'alert_acknowledged', from: null, to: 'code_locked' },
    'Alert acknowledged: Patient code locked',
  ],
])('an audit entry reads as words', (entry, words) => {
  expect(describeAudit(entry)).toBe(words);
});
