import { ApiError } from '@ambufleet/core/api/client';
import { scrubError } from './scrubError';

const PERSONAL = 'Asha Verma\n    at 12 MI Road:98:29';

test.each([
  [new TypeError(PERSONAL), 'TypeError'],
  [Object.assign(new Error('failed', { cause: PERSONAL }), { name: 'Asha', patient: PERSONAL }), 'Error'],
  [new ApiError(409, { code: 'conflict', message: PERSONAL }), 'ApiError 409'],
  [PERSONAL, 'Error'],
  [{ message: PERSONAL, stack: PERSONAL }, 'Error'],
])('a crash report keeps nothing personal (%#)', (thrown, kind) => {
  const report = scrubError(thrown);
  expect(report.message).toBe(kind);
  expect(JSON.stringify(report, Object.getOwnPropertyNames(report))).not.toMatch(/Asha|MI Road/);
});

test('a crash report keeps where it happened', () => {
  expect(scrubError(new Error(PERSONAL)).stack).toContain('scrubError.test.ts');
});
