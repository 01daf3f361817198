import { phoneApi, type PhoneAnswer } from '@ambufleet/core/api/phone';
import { signedOut } from '../../../http/guard';
import type { Host } from '../../../http/host';
import { refuseMalformed } from '../feed/batch';
import { GroupCommit } from '../feed/groupCommit';
import { fleetOf } from '../fleet/fleet';
import { decodePhoneReport } from './decode';
import { driverReader } from './drivers';
import { storePhoneReports, type PhoneReport } from './intake';

const REPORT_BYTES = 256 * 1024;
const REST = { shortest: 50, longest: 500, perWrite: 4 };

/** A booking waits behind one statement at a time, so groups are small. They grow where writing is slow. */
function restAfter(writeMs: number): number {
  return Math.max(REST.shortest, Math.min(REST.longest, REST.perWrite * writeMs));
}

export function phoneRoutes(host: Host): void {
  const { context } = host;
  const parts = { clock: context.clock, readDrivers: driverReader(context.db) };
  const intakes = new Map<string, GroupCommit<PhoneReport, PhoneAnswer | null>>();

  host.route(
    phoneApi.report,
    async ({ actor: { id: driverId, orgId, tokenHash }, request }) => {
      const { reports, since, problems } = refuseMalformed(() => decodePhoneReport(request.body));
      let intake = intakes.get(orgId);
      if (!intake) {
        intake = new GroupCommit(
          (group) => storePhoneReports(parts, fleetOf(context, orgId), group),
          restAfter,
        );
        intakes.set(orgId, intake);
      }
      const answer = await intake.take({ driverId, tokenHash, reports, since });
      if (!answer) throw signedOut();
      return { ...answer, problems };
    },
    {
      config: { checksSessionItself: true },
      bodyLimit: REPORT_BYTES,
      // The schema only documents the call: the decoder does the checking.
      validatorCompiler: () => () => true,
      // A driver pays for every byte, thousands of times a shift.
      helmet: false,
    },
  );
}
