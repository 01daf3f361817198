import type { Answer } from '@ambufleet/core/api/endpoint';
import { registerApi, reportsApi } from '@ambufleet/core/api/reports';
import { istDay, toMillis } from '@ambufleet/core/time';
import type { SQL } from 'drizzle-orm';
import { queryRows } from '../../db/types';
import { offerSpreadsheet } from '../../http/downloads';
import type { Feature } from '../../http/host';
import { recordAudit } from '../audit/record';
import { driverScorecards, vehicleUtilization } from './fleet';
import {
  advancesHeld,
  collections,
  outstandingByHospital,
  owedByCallers,
  referrals,
  refundsOwed,
  revenueByHospital,
} from './money';
import { registerColumns } from './register/columns';
import { registerFile } from './register/file';
import { readFiledTrips } from './register/trips';
import type { ReportScope } from './scope';

type Report = (typeof reportsApi)[keyof typeof reportsApi];

const QUERIES: [Report, (scope: ReportScope) => SQL][] = [
  [reportsApi.drivers, driverScorecards],
  [reportsApi.utilization, vehicleUtilization],
  [reportsApi.revenue, revenueByHospital],
  [reportsApi.owed, owedByCallers],
  [reportsApi.refunds, refundsOwed],
  [reportsApi.advances, advancesHeld],
  [reportsApi.outstanding, outstandingByHospital],
  [reportsApi.referrals, referrals],
  [reportsApi.collections, collections],
];

export const reportsRoutes: Feature = (host) => {
  for (const [report, query] of QUERIES) {
    host.route(report, async ({ actor: { orgId }, query: range, now }) => {
      const items = await queryRows(host.context.db, query({ ...range, orgId, now }));
      // The response schema checks the rows on their way out.
      return { items } as Answer<Report>;
    });
  }

  host.route(registerApi.export, async ({ actor, query, reply, now }) => {
    const { db } = host.context;
    const { from, to, format, patientNames = false } = query;
    const days = `${istDay(from)} to ${istDay(toMillis(to) - 1)}`;
    const action = patientNames ? 'register_exported_with_names' : 'register_exported';
    await recordAudit(db, actor, { action, to: days, at: now });
    offerSpreadsheet(reply, `Trip register ${days}`, format);
    const trips = readFiledTrips(db, { orgId: actor.orgId, from, to, now });
    return registerFile(format, registerColumns(patientNames), trips);
  });
};
