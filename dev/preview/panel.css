.panel {
  --accent: light-dark(#1b6a9c, #7cc0ec);
  --muted: light-dark(#565e66, #a9b1ba);
  --field: light-dark(#f1f4f7, #3a4047);
  box-sizing: border-box;
  flex: none;
  width: 380px;
  padding: 24px;
  border-radius: 24px;
  background: light-dark(#fff, #2d3238);
  color: light-dark(#1d2125, #f1f3f5);
  font: 13px/20px Poppins-Regular, sans-serif;
  box-shadow: 0 8px 30px #0001;
}

.panel h1 {
  margin: 0;
  font: 20px/28px Poppins-Bold;
}

.panel h2 {
  margin: 18px 0 6px;
  font: 13px/20px Poppins-SemiBold;
}

.panel p {
  margin: 0 0 12px;
  color: var(--muted);
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 6px;
}

.panel select {
  width: 170px;
  height: 32px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--field);
  color: inherit;
  font: inherit;
}

.panel button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

.panel .refresh {
  width: 100%;
  height: 38px;
  margin-top: 14px;
  border-radius: 19px;
  background: var(--accent);
  color: light-dark(#fff, #10222e);
  font-family: Poppins-SemiBold;
}

.panel .copy {
  display: flex;
  width: calc(100% + 16px);
  margin: 0 -8px;
  padding: 1px 8px;
  justify-content: space-between;
  border-radius: 6px;
  background: none;
  color: var(--muted);
  font-size: 12px;
}

.panel .copy:hover {
  background: var(--field);
}

.panel .copy:active {
  opacity: 0.6;
}

.panel code {
  color: var(--accent);
  font-size: 11px;
}
