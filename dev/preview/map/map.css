.map.leaflet-container {
  --sea: #bfdcf2;
  --land: #f1f0e7;
  --interstate-land: #e4e4dc;
  --coast: #9dbbd3;

  background: var(--sea);
  outline: none;
}

.map {
  position: absolute;
  inset: 0;
  /* Contains Leaflet's z-index values, which would otherwise cover the app's overlays. */
  isolation: isolate;
}

.map-land {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--coast);
  stroke-width: 1;
}

.map-interstate-land {
  fill: var(--interstate-land);
  fill-opacity: 1;
  stroke: none;
}

.map-label {
  color: var(--color-textSecondary);
  font: 12px/16px Inter-Medium;
  text-align: center;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land);
}

.map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}
