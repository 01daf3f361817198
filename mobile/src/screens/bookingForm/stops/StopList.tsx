import { formatRupees } from '@ambufleet/core/money';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatKm } from '../../../text/travel';
import { color, corner, gap, lift } from '../../../theme';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Notice } from '../../../ui/Notice';
import { Segments } from '../../../ui/Segments';
import { Column, Row } from '../../../ui/Stack';
import { useShortcut } from '../../../ui/useShortcut';
import type { Pricing } from '../usePricing';
import { boardingStop, stopLabel, stopsInUse } from '../values';
import { StopRow } from './StopRow';
import { useRowDrag } from './useRowDrag';
import type { Stops } from './useStops';

interface StopListProps {
  editor: Stops;
  pricing: Pricing;
  isEmergency: boolean;
  /** Brings a row to the top of the screen, so that its results show above a phone's keyboard. */
  reveal: (row: View) => void;
  /** Enter was pressed in the last box. */
  onDone: () => void;
}

function ShorterOrderOffer({ editor, pricing: { shorterOrder } }: Pick<StopListProps, 'editor' | 'pricing'>) {
  if (!shorterOrder) return null;
  const { order, kmSaved, fareSaved } = shorterOrder;
  const inUse = stopsInUse(editor.stops);
  const numbers = order.slice(0, -1).map((at) => editor.stops.findIndex((stop) => stop === inUse[at]) + 1);
  return (
    <Notice
      tone="green"
      icon={Route}
      title={`Save ${formatKm(kmSaved)}${fareSaved ? ` and ${formatRupees(fareSaved)}` : ''}`}
      message={`Take the pickups in the order ${numbers.join(', ')}.`}
      action={
        <Button size="small" kind="secondary" label="Use this order" onPress={() => editor.reorder(order)} />
      }
    />
  );
}

export function StopList({ editor, pricing, isEmergency, reveal, onDone }: StopListProps) {
  const { stops } = editor;
  const inUse = stopsInUse(stops);
  const legs = pricing.isUpdating ? undefined : pricing.quote?.legs;
  const rows = useRef(new Map<string, View | null>());
  const drag = useRowDrag(
    stops.map(({ key }) => key),
    editor.move,
  );
  useShortcut('alt+p', editor.add);

  function goOnFrom(index: number, search?: Promise<unknown>): void {
    editor.leave(search);
    const next = stops.slice(index + 1).find(({ place }) => !place);
    if (next) editor.focus(next.key);
    else onDone();
  }

  return (
    <Column gap="sm">
      <View>
        {stops.map((stop, index) => (
          <View
            key={stop.key}
            ref={(row) => void rows.current.set(stop.key, row)}
            onLayout={(event) => drag.measure(stop.key, event)}
            style={[
              styles.row,
              { transform: [{ translateY: drag.shiftOf(index) }] },
              index === drag.heldIndex && styles.held,
            ]}
          >
            <StopRow
              editor={editor}
              stop={stop}
              index={index}
              isEmergency={isEmergency}
              leg={legs?.[inUse.indexOf(stop)]}
              isEstimate={!!pricing.quote?.estimateReason}
              dragProps={drag.handleProps(index)}
              onDone={(search) => goOnFrom(index, search)}
              onTyping={() => {
                const row = rows.current.get(stop.key);
                if (row) reveal(row);
              }}
            />
          </View>
        ))}
      </View>
      <Row wrap>
        {editor.canAdd && (
          <Button size="small" kind="secondary" icon={Plus} label="Add pickup" onPress={editor.add} />
        )}
        {stops.length === 2 && stops.some(({ place }) => place) && (
          <Button
            size="small"
            kind="quiet"
            icon={ArrowUpDown}
            label="Swap"
            onPress={() => editor.move(0, 1)}
          />
        )}
      </Row>
      <ShorterOrderOffer editor={editor} pricing={pricing} />
      {inUse.length > 2 && (
        <Field label="Patient boards at">
          <Segments
            label="Patient boards at"
            value={boardingStop(stops)?.key}
            onChange={editor.setBoarding}
            options={inUse
              .slice(0, -1)
              .map((stop) => ({ value: stop.key, label: stopLabel(stops.indexOf(stop), stops.length) }))}
          />
        </Field>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: gap.xs, borderRadius: corner.card, backgroundColor: color.surface },
  held: { zIndex: 1, ...lift },
});
