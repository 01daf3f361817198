import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderScreen } from '../../testing/render';
import { DayPlanScreen } from './DayPlanScreen';

test('the installed app has a list on a phone and the timeline on a tablet, and moves a run with two taps', async () => {
  const hours = { start: '2027-01-07T00:30:00.000Z', end: '2027-01-07T01:20:00.000Z' };
  const vehicles = ['one', 'two'].map((id) => ({
    id,
    regNumber: `RJ ${id}`,
    type: 'BLS',
    shifts: [],
    overnight: [],
  }));
  const placing = { leaveAt: hours.start, emptyKm: 0, problems: [], explanations: [] };
  const trouble = { vehicleId: 'one', problems: ['no_shift'], explanations: ['No driver on shift'] };
  const booked = {
    bookingId: 'run',
    number: 'B-000001',
    status: 'pending',
    patientName: 'Asha',
    vehicleType: 'BLS',
  };
  const run = { ...booked, ...hours, ...placing, ...trouble, needs: [], stops: [] };
  const store = jest.fn(() => ({ ok: true }));
  renderScreen(<DayPlanScreen />, {
    answers: {
      'GET /plan': { date: '2027-01-07', items: [run], unplanned: [], vehicles, whenReady: 0 },
      'GET /plan/due': { items: [], troubled: [] },
      'GET /bookings/run/plan/options': {
        items: [{ ...vehicles[1], ...placing, vehicleId: 'two', otherRuns: 0 }],
      },
      'POST /plan/changes': ({ body }) => store(body),
    },
  });
  expect(await screen.findByText('RJ one · BLS')).toBeOnTheScreen();
  expect(screen.getByText('06:00–06:50')).toBeOnTheScreen();
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 900 } }));
  expect(screen.getByLabelText('Timeline')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/^06:00–06:50/));
  fireEvent.press(await screen.findByLabelText('Pencil in on RJ two'));
  await screen.findByText('B-000001 is pencilled on RJ two');
  expect(store).toHaveBeenCalledWith({
    changes: [{ bookingId: 'run', vehicleId: 'two', expectedVehicleId: 'one' }],
  });
});
