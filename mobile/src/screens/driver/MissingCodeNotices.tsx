import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { useState } from 'react';
import { selectLackingCode } from '../../data/offline/slices';
import { useDevice } from '../../data/queries/driver';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { CodeDialog } from './CodeDialog';

function MissingCodeNotice({ trip }: { trip: Booking }) {
  const [entering, setEntering] = useState(false);
  return (
    <>
      <Notice
        tone="amber"
        title={`The code for ${trip.number} has not been entered`}
        message="Enter it, or ask your dispatcher to. Dropped and any payment stay on this phone until then."
        action={<Button size="small" label="Enter code" onPress={() => setEntering(true)} />}
      />
      {entering && <CodeDialog trip={trip} onClose={() => setEntering(false)} />}
    </>
  );
}

export function MissingCodeNotices() {
  return useDevice(selectLackingCode).map((trip) => <MissingCodeNotice key={trip.id} trip={trip} />);
}
