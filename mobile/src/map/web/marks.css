.map-mark {
  width: 0;
  height: 0;
}

.map-mark > div,
.map-mark > div > div {
  position: absolute;
}

.map-mark svg {
  display: block;
  user-select: none;
}

.map-mark .map-mark-pointer {
  pointer-events: none;
}

.map-mark [role='button'] {
  cursor: pointer;
  border-radius: 12px;
}

.map-mark.maplibregl-marker-draggable [role='button'] {
  cursor: grab;
}

.map-mark [role='button']:hover {
  filter: brightness(1.08);
}

.map-mark:hover {
  z-index: 20 !important;
}
