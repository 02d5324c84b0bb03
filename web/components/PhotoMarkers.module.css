.layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.own {
  fill: var(--color-own-marker);
  stroke: var(--color-on-own-marker);
  stroke-width: 1.5;
  color: var(--color-on-own-marker);
}
.other {
  fill: var(--color-other-marker);
  stroke: var(--color-on-other-marker);
  stroke-width: 1.5;
  color: var(--color-on-other-marker);
}
.own text,
.other text {
  fill: currentColor;
  stroke: none;
  font-weight: 700;
  text-anchor: middle;
  dominant-baseline: central;
}
.share {
  font: var(--font-figure);
}
.legend {
  align-self: stretch;
}
.legend li {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: 6px 0;
  border-top: 1px solid var(--color-divider);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
.legend svg {
  flex: none;
  width: 22px;
  height: 22px;
}
.legend div {
  flex: 1;
}
