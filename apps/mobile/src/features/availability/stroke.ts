import { SLOTS, slotRange } from '@clubmatch/domain/slots';
import { useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, type View, type ViewProps } from 'react-native';
import { page } from '@/platform/page';

export const SLOT_HEIGHT = 15;
const HOLD_MS = 250;
/** How far a finger may wander and still be holding or tapping. */
const SLOP = 8;

type Cell = { day: number; slot: number };
type Stroke = { from: Cell; to: Cell };
type Touch = Stroke & { pageX: number; pageY: number; painting: boolean };

/** A stroke sets the rectangle that it spans, or clears it if it began on a free half hour. */
export function painted(week: number[], { from, to }: Stroke): number[] {
  const slots = slotRange(Math.min(from.slot, to.slot), Math.max(from.slot, to.slot) + 1);
  const clears = ((week[from.day] ?? 0) >>> from.slot) & 1;
  return week.map((mask, day) => {
    if (day < Math.min(from.day, to.day) || day > Math.max(from.day, to.day)) return mask;
    return clears ? mask & ~slots : mask | slots;
  });
}

const within = (value: number, count: number) =>
  Math.min(Math.max(Math.floor(value), 0), count - 1);

/**
 * Turns presses on the grid into strokes. A mouse paints at once. A finger taps, or paints after a
 * short hold; one that moves sooner is scrolling the page, and changes nothing.
 */
export function useStroke(onStroke: (stroke: Stroke) => void, onPainting: (on: boolean) => void) {
  const [stroke, show] = useState<Stroke>();
  // Not state, since a finger can lift before its last move has been drawn.
  const touch = useRef<Touch>(undefined);
  const hold = useRef<ReturnType<typeof setTimeout>>(undefined);
  const frame = useRef({ x: 0, y: 0, width: 1 });
  const surface = useRef<View>(null);

  useEffect(() => () => clearTimeout(hold.current), []);

  useEffect(() => page.holdStill(surface.current, () => Boolean(touch.current?.painting)), []);

  function cellAt(pageX: number, pageY: number): Cell {
    const { x, y, width } = frame.current;
    return {
      day: within(((pageX - x) / width) * 7, 7),
      slot: within((pageY - y) / SLOT_HEIGHT, SLOTS),
    };
  }

  function paint(next: Touch) {
    touch.current = { ...next, painting: true };
    show(next);
  }

  function begin({ nativeEvent }: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    Object.assign(frame.current, { x: pageX - locationX, y: pageY - locationY });
    const from = cellAt(pageX, pageY);
    const began = { from, to: from, pageX, pageY, painting: false };
    if ('type' in nativeEvent && nativeEvent.type === 'mousedown') return paint(began);
    touch.current = began;
    hold.current = setTimeout(() => {
      paint(began);
      onPainting(true);
    }, HOLD_MS);
  }

  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { current } = touch;
    if (current?.painting) paint({ ...current, to: cellAt(pageX, pageY) });
    else if (current && Math.hypot(pageX - current.pageX, pageY - current.pageY) > SLOP) end();
  }

  function end() {
    clearTimeout(hold.current);
    touch.current = undefined;
    show(undefined);
    onPainting(false);
  }

  const handlers: ViewProps = {
    onLayout: ({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !touch.current?.painting,
    onResponderGrant: begin,
    onResponderMove: move,
    onResponderTerminate: end,
    onResponderRelease() {
      if (touch.current) onStroke(touch.current);
      end();
    },
  };
  return { stroke, surface, handlers };
}
