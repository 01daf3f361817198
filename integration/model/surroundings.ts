import { isActive } from '@ambufleet/core/bookingStatus';
import { HOUR, MINUTE } from '@ambufleet/core/time';
import { bookingsThat } from './desk';
import { START } from './scene';

/** The shifts last a day. */
const LATEST = START + 20 * HOUR;

function passTime(scene) {
  const minutes = Math.min(scene.pick([0.5, 7.4, 7.4, 25, 70, 110]), (LATEST - scene.now) / MINUTE);
  const sleepers = scene.crews.filter(() => scene.random() < 0.25);
  scene.tell([`${minutes} min`, ...sleepers.map(({ name }) => `${name}'s phone asleep`)].join(', '));
  const duration = Math.round(minutes * MINUTE);
  scene.world.clock.advance(duration);
  for (const { phone } of sleepers) phone.sleep(duration);
}

const isWaiting = ({ status, stops }) =>
  isActive(status) && stops.some((stop) => stop.arrivedAt && !stop.leftAt);

export const surroundingCommands = {
  'time passes': { weight: 5, play: passTime },
  'time passes at a pickup': {
    weight: 30,
    on: (scene) => scene.crews.flatMap((crew) => scene.shownTo(crew)).filter(isWaiting),
    play: passTime,
  },
  'a tracker reports': {
    weight: 2,
    on: bookingsThat(({ status }) => isActive(status)),
    play: (scene, booking) =>
      scene.operator.send(scene.operator.fixOf(scene.crewOf(booking), scene.place(scene.pick([...'gpd'])))),
  },
};
