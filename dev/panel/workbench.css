/* The app gets a whole viewport. The panel is below it, or beside it in a wide window. */
.workbench {
  flex: 1;
  overflow: auto;
  scrollbar-width: none;
}

.workbench > main {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}

.workbench > aside {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 16px;
  font: 14px system-ui;
  color: CanvasText;
  background: Canvas;
  color-scheme: dark;
}

.workbench > aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.workbench > aside input[type="number"] {
  width: 64px;
}

@media (min-width: 960px) {
  .workbench {
    display: flex;
  }

  .workbench > aside {
    width: 260px;
    overflow: auto;
  }
}
