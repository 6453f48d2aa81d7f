/* The colours are the theme's, which the map sets on its element. */
.map {
  flex: 1;
}
.map.leaflet-container {
  background: none;
  font-family: system-ui, sans-serif;
  outline-offset: -2px;
}
.map-still {
  pointer-events: none;
}

.map-grid .leaflet-tile {
  background-image:
    linear-gradient(var(--town) 1px, transparent 0),
    linear-gradient(90deg, var(--town) 1px, transparent 0);
  background-size: 64px 64px;
}
.map-town {
  position: absolute;
  width: 7px;
  height: 7px;
  translate: -50% -50%;
  border-radius: 50%;
  background: var(--neutral);
  box-shadow: 0 0 0 9px var(--town);
  color: var(--neutral);
  font-size: 13px;
}
.map-seat {
  width: 10px;
  height: 10px;
  box-shadow: 0 0 0 18px var(--town);
  color: var(--text);
  font-size: 15px;
  font-weight: 700;
}
.map-town::after {
  content: attr(data-name);
  position: absolute;
  top: 100%;
  left: 50%;
  translate: -50%;
  white-space: nowrap;
}

.map .map-target {
  display: grid;
  place-items: center;
}
.map-pin,
.map-disc {
  box-sizing: border-box;
  border: 2px solid var(--onFill);
}
.map-pin {
  width: 30px;
  height: 30px;
  border-radius: 50% 50% 0;
  background-image: radial-gradient(circle, var(--onFill) 4.5px, transparent 5.5px);
  translate: 0 3px;
  rotate: 45deg;
}
.map-disc {
  min-width: 40px;
  padding-inline: 6px;
  border-radius: 20px;
  color: var(--onFill);
  font:
    700 15px/36px system-ui,
    sans-serif;
  text-align: center;
}

.map.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  box-shadow: none;
}
.map.leaflet-container .leaflet-bar a {
  width: 48px;
  height: 48px;
  border-color: var(--line);
  background: var(--surface);
  color: var(--accent);
  line-height: 48px;
  outline-offset: -3px;
}
.map.leaflet-container :is(.leaflet-control-attribution, .leaflet-control-scale-line) {
  border-color: var(--neutral);
  background: var(--land);
  color: var(--neutral);
  font-size: 11px;
  text-shadow: none;
}
