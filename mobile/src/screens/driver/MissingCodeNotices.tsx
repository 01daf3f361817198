import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { useState } from 'react';
import { selectLackingCode } from '../../data/offline/slices';
import { useDevice } from '../../data/queries/driver';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { CodeDialog } from './CodeDialog';

function MissingCodeNotice({ trip }: { trip: Booking }) {
  const t = useT();
  const [entering, setEntering] = useState(false);
  return (
    <>
      <Notice
        tone="amber"
        title={t('code.missing', { number: trip.number })}
        message={t('code.missingNote')}
        action={<Button size="small" label={t('code.enter')} onPress={() => setEntering(true)} />}
      />
      {entering && <CodeDialog trip={trip} onClose={() => setEntering(false)} />}
    </>
  );
}

export function MissingCodeNotices() {
  return useDevice(selectLackingCode).map((trip) => <MissingCodeNotice key={trip.id} trip={trip} />);
}
