import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { refundOwed } from '@ambufleet/core/balance';
import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { formatRupees } from '@ambufleet/core/money';
import { SECOND } from '@ambufleet/core/time';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { LacksNotice } from '../../components/bookings/LacksNotice';
import { isCodeLocked, isFarePending, needsCall, needsDrop } from '../../components/bookings/standing';
import { useProfile } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { ACTIONS, actionsFor, type Action } from './actions';
import { DropNotice } from './DropNotice';
import { HandoverNotice } from './HandoverNotice';

const PAGES: Partial<Record<Action, (booking: Booking) => void>> = {
  edit: ({ id }) => go('EditBooking', { id }),
  bookAgain: ({ id }) => go('NewBooking', { copyOf: id }),
  returnTrip: ({ id }) => go('NewBooking', { returnOf: id }),
  track: ({ vehicleId }) => go('LiveMap', { vehicleId: vehicleId ?? undefined }),
};

function CallDriver({ booking }: { booking: Booking }) {
  const { driverName, driverPhone } = booking;
  if (!needsCall(booking, useNow(2 * SECOND))) return null;
  return (
    <Notice
      tone="red"
      title={`${driverName} has not accepted`}
      message={`Their phone may be locked. Call them, or ${booking.status === 'dispatched' ? 'unassign the trip' : 'change the crew'}.`}
      action={
        driverPhone && (
          <Button size="small" icon={Phone} label="Call driver" onPress={() => callPhone(driverPhone)} />
        )
      }
    />
  );
}

/** What needs attention, the likeliest actions as buttons, and the rest under More. */
export function ActionBar({ booking, onOpen }: { booking: Booking; onOpen: (action: Action) => void }) {
  const { role } = useProfile().user;
  const { isPhone } = useLayout();
  const [moreOpen, setMoreOpen] = useState(false);
  const actions = actionsFor(booking, role);
  const locked = isCodeLocked(booking);
  const inNotices: Action[] = ['price', 'refund', 'setDrop', 'moveHandover'];
  if (locked) inNotices.push('reissue');
  const listed = actions.filter((action) => !inNotices.includes(action));
  const buttons = listed.slice(0, isPhone ? 2 : 3);
  const rest = listed.slice(buttons.length);

  function run(action: Action) {
    setMoreOpen(false);
    const openPage = PAGES[action];
    if (openPage) openPage(booking);
    else onOpen(action);
  }

  const button = (action: Action) =>
    actions.includes(action) && (
      <Button
        key={action}
        size="small"
        kind={action === 'assign' || action === 'pay' ? 'dark' : 'secondary'}
        label={ACTIONS[action].label}
        icon={isPhone ? undefined : ACTIONS[action].icon}
        onPress={() => run(action)}
      />
    );

  return (
    <>
      {role !== 'hospital' && <CallDriver booking={booking} />}
      <HandoverNotice booking={booking} correct={button('moveHandover')} />
      {locked && (
        <Notice
          tone="red"
          title="Code entry is locked"
          message={`${CODE_TRIES} wrong codes were entered. A dispatcher can issue a new one.`}
          action={button('reissue')}
        />
      )}
      {refundOwed(booking) > 0 && (
        <Notice
          tone="amber"
          title={`${formatRupees(refundOwed(booking))} to refund`}
          message={`${formatRupees(booking.paid)} has been paid, and ${booking.fareFinal ? formatRupees(booking.fareFinal) : 'nothing'} is charged.`}
          action={button('refund')}
        />
      )}
      {needsDrop(booking) && <DropNotice booking={booking} setDrop={button('setDrop')} />}
      <LacksNotice booking={booking} />
      {isFarePending(booking) && !needsDrop(booking) && (
        <Notice
          tone="amber"
          title="Fare pending"
          message="The trip can go ahead. A dispatcher must price it before it completes."
          action={button('price')}
        />
      )}
      {buttons.length > 0 && (
        <Row wrap>
          {buttons.map(button)}
          {rest.length > 0 && (
            <IconButton icon={Ellipsis} label="More actions" onPress={() => setMoreOpen(true)} />
          )}
        </Row>
      )}
      {moreOpen && (
        <Dialog title="More actions" width={380} onClose={() => setMoreOpen(false)}>
          <Card flush>
            {rest.map((action) => (
              <ListRow
                key={action}
                title={ACTIONS[action].label}
                icon={ACTIONS[action].icon}
                tone={action === 'cancel' || action === 'cancelSeries' ? 'red' : 'grey'}
                onPress={() => run(action)}
              />
            ))}
          </Card>
        </Dialog>
      )}
    </>
  );
}
