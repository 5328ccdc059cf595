.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  color-scheme: light dark;
  background: light-dark(#d9d6cf, #2b2926);
  font:
    14px system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100%);
  overflow: hidden;
  outline: 2px solid #1a1a1a;
}
/* A phone draws no focus ring around a text field. */
.phone input {
  outline: none;
}
.panel {
  display: grid;
  gap: 10px;
  width: 250px;
  color: CanvasText;
}
.panel h1 {
  margin: 0;
  font-size: 16px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.panel .directory {
  flex-wrap: wrap;
}
.panel select {
  width: 125px;
}
.dialog-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 35%);
}
.dialog {
  display: grid;
  gap: 6px;
  width: 240px;
  padding: 20px;
  border-radius: 24px;
  background: Canvas;
  color: CanvasText;
  text-align: center;
}
.dialog p {
  margin: 4px 0 12px;
  font-size: 17px;
}
.dialog button {
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: #d7e3ff;
  color: #001b3f;
  font: inherit;
}

/* A narrow window or a touch screen is itself the device. */
@media (max-width: 700px), (pointer: coarse) {
  .phone {
    width: 100%;
    height: 100%;
  }
  .panel {
    display: none;
  }
}
