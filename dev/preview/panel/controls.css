.cards {
  margin-top: 16px;
  columns: 270px;
  column-gap: 12px;
}

.card {
  margin-bottom: 12px;
  padding: 12px 16px 8px;
  border-radius: 14px;
  background: var(--surface);
  break-inside: avoid;
}

h2 {
  margin: 0 0 2px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.note {
  margin: 4px 0;
  color: var(--muted);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 36px;
  white-space: nowrap;
}

.row a {
  overflow: hidden;
  text-overflow: ellipsis;
}

.row a[href] {
  color: var(--link);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0;
}

button,
select,
input[type='number'] {
  box-sizing: border-box;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--field);
  color: inherit;
  font: inherit;
  font-size: 13px;
}

select,
input[type='number'],
input[type='range'] {
  width: 132px;
  accent-color: var(--accent);
}

input:invalid {
  outline: 2px solid #c62828;
}

button {
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

input[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9.5px, transparent 10px) left / 24px
    no-repeat light-dark(#c9c9cc, #4a4a50);
  cursor: pointer;
  appearance: none;
  transition: background 0.15s;
}

input[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
