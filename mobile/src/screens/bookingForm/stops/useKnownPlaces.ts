import { hospitalStop } from '@ambufleet/core/hospitalStop';
import { normalisePhone } from '@ambufleet/core/phone';
import { useWatch } from 'react-hook-form';
import { useHospitals } from '../../../data/queries/hospitals';
import { useBoardedSpots } from '../../../data/queries/intake';
import type { BookingFormState } from '../formSchema';

/** What the rest of the form says about where its stops may be. */
export function useKnownPlaces({ control }: BookingFormState) {
  const phone = useWatch({ control, name: 'patientPhone', compute: normalisePhone });
  const [hospitalId, stops] = useWatch({ control, name: ['hospitalId', 'stops'] });
  const hospital = useHospitals().data?.find(({ id }) => id === hospitalId);
  const gate = hospital && hospitalStop(hospital);
  const isAStop = stops.some(({ place }) => place?.address === gate?.address);
  return {
    boardedSpots: useBoardedSpots(phone),
    /** The booking's hospital, until it is one of the stops. */
    hospitalOffer: gate && !isAStop ? { ...gate, distanceKm: null, directions: null } : null,
  };
}
