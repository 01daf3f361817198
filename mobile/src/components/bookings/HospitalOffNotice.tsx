import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { formatPhone } from '@ambufleet/core/phone';
import { POLL, useRead } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { Notice } from '../../ui/Notice';

/** Tells a coordinator that no booking will be taken, before they have typed one. */
export function HospitalOffNotice() {
  const {
    user,
    organisation: { name, phone },
  } = useProfile();
  const id = user.hospitalId ?? '';
  const hospital = useRead(hospitalsApi.read, { params: { id } }, { enabled: id !== '', poll: POLL }).data;
  if (!hospital || hospital.active) return null;
  return (
    <Notice
      tone="amber"
      title="Your hospital cannot book here"
      message={`${name} has switched it off. Call them for an ambulance. Earlier bookings and bills still open.`}
      action={
        phone ? (
          <Button
            kind="secondary"
            size="small"
            label={`Call ${formatPhone(phone)}`}
            onPress={() => callPhone(phone)}
          />
        ) : undefined
      }
    />
  );
}
