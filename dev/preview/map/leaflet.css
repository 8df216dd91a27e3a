/* The rules of Leaflet's stylesheet that this map uses. The rest refer to image files. */
.leaflet-container {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
  outline-offset: -2px;
  user-select: none;
}

.leaflet-container > canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.leaflet-grab {
  cursor: grab;
  touch-action: none;
}

.leaflet-pane,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}

.leaflet-marker-icon {
  display: flex;
  align-items: center;
  justify-content: center;
  pointer-events: none;
}

.leaflet-marker-icon.leaflet-interactive {
  cursor: pointer;
  pointer-events: auto;
}
