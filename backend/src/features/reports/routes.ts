import type { Answer } from '@ambufleet/core/api/endpoint';
import { reportsApi } from '@ambufleet/core/api/reports';
import type { SQL } from 'drizzle-orm';
import { queryRows } from '../../db/types';
import type { Feature } from '../../http/host';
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
};
