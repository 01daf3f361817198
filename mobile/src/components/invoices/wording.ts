import type { Invoice } from '@ambufleet/core/api/invoices';
import { formatIst, fromIst } from '@ambufleet/core/time';
import { formatDate } from '../../text/format';
import type { Tone } from '../../theme';

const STANDINGS: Record<Invoice['status'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'blue' },
  part_paid: { label: 'Part paid', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
};

export function standingOf({ status, overdue, due, total, credited, writtenOff }: Invoice): {
  label: string;
  tone: Tone;
} {
  if (due < 0) return { label: 'In credit', tone: 'green' };
  if (due === 0 && credited >= total) return { label: 'Credited', tone: 'grey' };
  if (due === 0 && writtenOff > 0)
    return { label: credited + writtenOff < total ? 'Rest written off' : 'Written off', tone: 'grey' };
  return overdue ? { label: 'Overdue', tone: 'red' } : STANDINGS[status];
}

export function formatPeriod(period: string): string {
  return formatIst(fromIst(period), 'MMMM YYYY');
}

export function formatDueDate({ dueDate }: Invoice): string {
  return formatDate(fromIst(dueDate));
}
