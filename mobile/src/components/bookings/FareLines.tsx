import type { FareLine } from '@ambufleet/core/fareLines';
import { formatRupees } from '@ambufleet/core/money';
import { Fact } from '../../ui/Fact';

export function FareLines({ lines }: { lines: readonly FareLine[] }) {
  return lines.map(({ kind, label, amount }, index) => (
    <Fact key={index} label={label}>
      {kind === 'included' ? '—' : formatRupees(amount)}
    </Fact>
  ));
}
