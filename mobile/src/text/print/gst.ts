import type { Issuer } from '@ambufleet/core/api/organisation';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { html, type Html } from './html';

interface Service {
  name: string;
  whyUntaxed: string;
}

const AMBULANCE: Service = {
  name: 'Ambulance services, SAC 999315',
  whyUntaxed:
    'Transport of a patient in an ambulance is exempt from GST (entry 74, notification 12/2017-Central Tax (Rate)).',
};

/** Not an exempt supply but no supply at all, so it has no service code. */
const MORTUARY: Service = {
  name: 'Transport of the deceased',
  whyUntaxed: 'Transport of the deceased is outside GST (paragraph 4, Schedule III, CGST Act, 2017).',
};

interface Trip {
  vehicleType: VehicleType;
}

export function serviceOf({ vehicleType }: Trip): Service {
  return vehicleType === 'mortuary' ? MORTUARY : AMBULANCE;
}

export function servicesOf(trips: readonly Trip[]): Service[] {
  return [...new Set(trips.map(serviceOf))];
}

/** Why there is no tax, and the line for the signature that rule 49 of the CGST Rules asks for. */
export function documentFoot(issuer: Issuer, trips: readonly Trip[], firstLayout = false): Html {
  if (firstLayout) {
    return html`<p class="note">
      Transport of a patient in an ambulance is exempt from GST. No tax has been charged.
    </p>`;
  }
  return html`<p class="note">
      ${servicesOf(trips).map(({ whyUntaxed }) => `${whyUntaxed} `)}No tax has been charged.
    </p>
    <div class="signatory">
      <p>For ${issuer.name}</p>
      <p>Authorised signatory</p>
    </div>`;
}
