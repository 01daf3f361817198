import type { AcSource, DeviceHealth } from '@ambufleet/core/api/gps';

export function nameAcSource(source: AcSource): string {
  if (source === 'none') return 'No sensor';
  if (source.startsWith('bit')) return `Bit ${source.slice('bit'.length)} of “input”`;
  return `“${source}”`;
}

export function describeAc({ acOn, acSource, acInverted, acSourceMissing }: DeviceHealth): string {
  if (acSource === 'none') return nameAcSource(acSource);
  if (acSourceMissing) return `${nameAcSource(acSource)} never received`;
  const state = acOn === null ? 'Unknown' : acOn ? 'On' : 'Off';
  if (acSource === 'ac' && !acInverted) return state;
  return `${state} · ${nameAcSource(acSource)}${acInverted ? ', inverted' : ''}`;
}
