.picker {
  position: relative;
}
.picker input {
  box-sizing: border-box;
  display: block;
  width: 100%;
  min-width: 0;
  min-height: 52px;
  padding: 12px 12px 12px 16px;
  border: 0;
  border-radius: 12px;
  background: transparent;
  color: inherit;
  font: inherit;
}

/* The input follows the browser's locale, so the app's text shows until focus. */
.picker:not(:focus-within) input::-webkit-datetime-edit {
  opacity: 0;
}
.picker:not(:focus-within)::after {
  content: attr(data-text) / '';
  position: absolute;
  top: 50%;
  left: 16px;
  translate: 0 -50%;
  white-space: nowrap;
  pointer-events: none;
}
