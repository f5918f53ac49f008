.time-wheel {
  position: relative;
  display: flex;
  justify-content: center;
  box-sizing: border-box;
  width: calc(100% - 32px);
  height: calc(5 * var(--row-height));
  mask-image: linear-gradient(transparent, black 35% 65%, transparent);
}

.time-wheel::before {
  content: '';
  position: absolute;
  inset: calc(2 * var(--row-height)) 0;
  border-radius: 12px;
  background: var(--selected-background);
}

.time-wheel [role='radiogroup'] {
  position: relative;
  width: 72px;
  padding-block: calc(2 * var(--row-height));
  overflow-y: scroll;
  scroll-snap-type: y mandatory;
}

.time-wheel button {
  all: unset;
  display: block;
  width: 100%;
  font-size: 22px;
  line-height: var(--row-height);
  text-align: center;
  scroll-snap-align: center;
  cursor: pointer;
}

.time-wheel [aria-checked='true'] {
  color: var(--selected-color);
  font-weight: 600;
}
