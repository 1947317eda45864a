.drawn-map {
  --map-surface: #ffffff;
  --map-text: #1a1a1a;
  --map-line: #e5e7eb;
  overflow: hidden;
  user-select: none;
  touch-action: none;
}

.drawn-map[data-scheme='dark'] {
  --map-surface: #1a1d24;
  --map-text: #f3f4f6;
  --map-line: #2e333f;
}

.drawn-map,
.drawn-map > canvas,
.drawn-map > svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.drawn-map > canvas {
  cursor: grab;
}

.drawn-map > svg {
  pointer-events: none;
}

.drawn-map text {
  font: 13px PretendardStd-SemiBold;
  text-anchor: middle;
  fill: var(--map-text);
  stroke: var(--map-surface);
  stroke-width: 3px;
  stroke-linejoin: round;
  paint-order: stroke;
}

.drawn-map-pin {
  pointer-events: auto;
  cursor: move;
  filter: drop-shadow(0 2px 2px #00000040);
}

.drawn-map-zoom {
  position: absolute;
  right: 8px;
  bottom: 8px;
  display: grid;
  gap: 4px;
}

.drawn-map .drawn-map-zoom button {
  width: 48px;
  height: 48px;
  padding: 0;
  border: 1px solid var(--map-line);
  border-radius: 12px;
  background: var(--map-surface);
  color: var(--map-text);
  font: 22px PretendardStd-Medium;
  cursor: pointer;
}
