import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { runCommand } from '../../../testing/serverProcess';
import { createTrackedOperator } from '../../../testing/tracking';
import { startWorld } from '../../../testing/world';
import { readFixes } from './readFixes';

const read = (text: string) => readFixes(Buffer.from(text));

describe('reading fixes', () => {
  const fix = {
    deviceId: '007',
    at: Date.parse('2027-01-16T04:30:10Z'),
    lat: 26.9,
    lon: 75.8,
    speedKmh: 12.5,
    acOn: false,
  };

  it.each([
    'deviceId,at,lat,lon,speedKmh,acOn\n007,2027-01-16T04:30:10Z,26.9,75.8,12.5,false',
    "\uFEFFNight run\r\nIMEI;Date;Time;Latitude;Longitude;Speed (km/h);AC;Ignition\r\n'007;16/01/2027;10:00:10;26,9;75,8;12,5;OFF;n/a\r\n\r\n",
    'ac\tlng\tlat\tspeed\ttimestamp\tdevice_id\n0\t75.8\t26.9\t12.5\t1/16/2027 10:00:10 AM\t007\n',
    'Device,Date,Time (UTC),Lat,Lon,Speed,AC\n007,16/01/2027,04:30:10,26.9,75.8,12.5,no',
    'Device,Date,Time,Lat,Lon,Speed,AC\n007,46403,100010,26.9,75.8,12.5,no',
  ])('reads a file as it was saved (%#)', (text) =>
    expect(read(text)).resolves.toEqual({ fixes: [fix], skipped: [] }),
  );

  it('names the row and the cause of what it skips', async () => {
    const rows = ['8.6E+14,1799209810,1,2', 'a,soon,1,2', 'a,1799209810,91,2', 'a,1799209810,1,'];
    expect((await read(['id,time,lat,lon', ...rows].join('\n'))).skipped).toEqual([
      { row: 2, reason: 'id is not whole: a spreadsheet has rounded it' },
      { row: 3, reason: '“soon” is not a date and time, such as 31/01/2026 17:40.' },
      { row: 4, reason: 'lat is not from -90 to 90' },
      { row: 5, reason: 'lon is empty' },
    ]);
    await expect(read('lat,lon\n1,2')).rejects.toThrow('deviceId, at, lat and lon');
    await expect(read('id,date,clock,lat,lon\na,16/01/27,9:00,1,2\na,16/01/27,9:01,1,2')).rejects.toThrow(
      'no time of day',
    );
  });
});

it('ambufleet replay plays an old recording as live fixes, and explains a wrong key', async ({
  onTestFinished,
}) => {
  const world = await startWorld();
  onTestFinished(() => world.close());
  const op = await createTrackedOperator(world);
  const crew = await op.addCrew();
  const file = path.join(world.context.dataDir, 'run.csv');
  const rows = [3, 1, 2].map(
    (minute) => `${crew.vehicle.gpsDeviceId},2020-05-01 09:0${minute},26.9${minute},75.8`,
  );
  await writeFile(file, ['deviceId,at,lat,lon', ...rows, 'other,2020-05-01 09:01,26.9,75.8'].join('\n'));
  const replay = (key: string) =>
    runCommand(['replay', file, '--url', world.url, '--key', key, '--speed', '1000']);

  const [played, refused] = await Promise.all([replay(op.key), replay('wrong')]);
  expect(played.stdout).toContain('Accepted 3, discarded 1.\n  1: No vehicle has this device');
  expect(await op.listed(crew)).toMatchObject({ lastLat: 26.93, stale: false });
  expect(refused).toMatchObject({ status: 1, stderr: expect.stringContaining('wrong or revoked') });
});
