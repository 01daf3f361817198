import { nameNeeds } from '@ambufleet/core/api/needs';
import type { Organisation } from '@ambufleet/core/api/organisation';
import type { DayPlan } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { formatIst, fromIst } from '@ambufleet/core/time';
import { hoursOf } from '../../components/plan/wording';
import { dotted, formatDate, formatTime } from '../../text/format';
import { letterhead, type PrintedDocument } from '../../text/print/document';
import { html, type Html } from '../../text/print/html';
import { describeOvernight, describeShifts, lanesOf, summarise, type AnyRun } from './lanes';

function tableOf(runs: AnyRun[]): Html {
  const rows = runs.map(
    (run) =>
      html`<tr>
        <td>${run.leaveAt && formatTime(run.leaveAt)}</td>
        <td>${hoursOf(run)}</td>
        <td>${run.number}<br />${run.patientName}</td>
        <td>${run.stops.map(({ address }) => address).join(' → ')}</td>
        <td>
          ${dotted(!run.vehicleId && VEHICLE_TYPE_NAMES[run.vehicleType], run.status !== 'pending' && STATUS_NAMES[run.status], nameNeeds(run.needs), ...(run.explanations ?? []))}
        </td>
      </tr>`,
  );
  return html`<table style="table-layout: fixed; font-size: 12px">
    <thead>
      <tr>
        <th width="7%">Leave</th>
        <th width="13%">Run</th>
        <th width="20%">Booking</th>
        <th>Stops</th>
        <th width="17%">Notes</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

export function runSheet(organisation: Organisation, plan: DayPlan, now: number): PrintedDocument {
  const lanes = lanesOf(plan).filter(({ runs, overnight }) => runs.length + overnight.length > 0);
  return {
    title: `Run sheet ${plan.date}`,
    body: html`${letterhead(organisation, 'Run sheet', [formatIst(fromIst(plan.date), 'dddd D MMMM YYYY'), summarise(plan)])}
      ${lanes.map(
        (lane) =>
          html`<section style="break-inside: avoid">
            <h2>${dotted(lane.regNumber, VEHICLE_TYPE_NAMES[lane.type])}</h2>
            <p>${dotted(describeOvernight(lane), describeShifts(lane))}</p>
            ${lane.runs.length > 0 && tableOf(lane.runs)}
          </section>`,
      )}
      ${
        plan.unplanned.length > 0 &&
        html`<h2>No vehicle yet</h2>
          ${tableOf(plan.unplanned)}`
      }
      <p class="note">
        As planned at ${formatTime(now)} on ${formatDate(now)}. It names patients, so keep it at the desk.
      </p>`,
  };
}
