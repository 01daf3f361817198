import { VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import type { Context } from '../../http/host';
import { historiesOf } from './history/histories';
import { TYPE_CODES, typeCode } from './history/importedRows';

/** The forecast for a span, by vehicle type. Imported calls that name no type count as BLS. */
export async function expectedPickups(
  context: Context,
  orgId: string,
  span: { start: number; end: number },
): Promise<Partial<Record<VehicleType, number>>> {
  const request = {
    from: span.start,
    to: span.end,
    knownUntil: Math.min(span.start, context.clock.now()),
    resolution: 7,
  };
  const { expected, mix } = await historiesOf(context).ask(orgId, 'outlook', request);
  const totalOf = (type: VehicleType | null) =>
    expected.reduce((sum, pickups, cell) => sum + pickups * mix[cell * TYPE_CODES + typeCode(type)]!, 0);
  return Object.fromEntries(
    VEHICLE_TYPES.map((type) => [type, totalOf(type) + (type === 'BLS' ? totalOf(null) : 0)]),
  );
}
