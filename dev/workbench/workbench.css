body {
  margin: 0;
  background: #e9ecf2;
  color: #1a1a1a;
  font:
    13px/1.4 'PretendardStd-Medium',
    sans-serif;
}
.workbench {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 20px;
  padding: 16px;
}
.phone-frame {
  position: sticky;
  top: 16px;
  flex: none;
  overflow: clip;
  border: 10px solid #14161b;
  border-radius: 46px;
  background: #14161b;
  box-shadow: 0 16px 40px #11182733;
}
.phone-frame::before {
  content: '';
  position: absolute;
  z-index: 1;
  top: 8px;
  left: calc(50% - 48px);
  width: 96px;
  height: 22px;
  border-radius: 12px;
  background: #14161b;
}
.closed-app {
  margin: auto;
  padding: 48px;
  color: #c3c9d4;
  font-size: 16px;
  text-align: center;
}
.consent-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 32px;
  background: #00000073;
}
.consent-form {
  padding: 8px 20px 20px;
  border-radius: 16px;
  background: #fff;
  font-size: 15px;
}
.consent-form button {
  min-height: 48px;
}
.panels {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
}
.panel-column {
  display: grid;
  gap: 16px;
}
.panel {
  box-sizing: border-box;
  display: grid;
  gap: 12px;
  width: 340px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
.panel h2,
.panel legend {
  margin: 0;
  padding: 0;
  color: #4b5563;
  font:
    12px 'PretendardStd-Bold',
    sans-serif;
}
.panel legend {
  margin-bottom: 6px;
}
.panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.button-row {
  display: flex;
  gap: 6px;
}
.button-row button,
.panel .primary,
.panel select,
.panel input[type='datetime-local'] {
  box-sizing: border-box;
  padding: 6px 8px;
  border: 1px solid #d1d5db;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.button-row button {
  flex: 1;
  cursor: pointer;
}
.button-row button:hover {
  background: #f0f4ff;
}
.panel .primary {
  padding: 11px;
  border: 0;
  background: #1344ff;
  color: #fff;
  font:
    14px 'PretendardStd-Bold',
    sans-serif;
  cursor: pointer;
}
.field {
  display: grid;
  grid-template-columns: 1fr 150px;
  align-items: center;
}
.checkbox-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 26px;
  accent-color: #1344ff;
}
.hint {
  margin: 0;
  color: #666;
}
.wallpaper {
  display: grid;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  background: #c7d2fe;
}
.notification {
  position: relative;
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 12px;
  background: #f3f4f6;
  overflow-wrap: anywhere;
}
.notification h3 {
  margin: 0 24px 0 0;
  font:
    14px 'PretendardStd-Bold',
    sans-serif;
}
.notification p {
  margin: 0 0 4px;
}
.notification .clear {
  position: absolute;
  top: 6px;
  right: 6px;
  width: 28px;
  height: 28px;
  border: 0;
  background: none;
  font-size: 18px;
  cursor: pointer;
}
