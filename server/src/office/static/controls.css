.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target-size);
  min-height: var(--target-size);
  padding: 0 20px;
  border: 1px solid var(--input-border);
  border-radius: 999px;
  background: transparent;
  color: var(--text);
  font: inherit;
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    box-shadow: inset 0 0 0 100px var(--hover);
  }

  &:active {
    scale: 0.97;
  }

  [aria-busy='true'] & {
    cursor: progress;
  }

  &.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }

  &.success,
  &.danger {
    border-color: var(--tone);
    color: var(--tone);
  }

  &.quiet {
    padding-inline: 14px;
    border-color: transparent;
  }
}

.field {
  display: grid;
  align-content: start;
  gap: 6px;
  min-width: 0;

  label {
    font-size: 0.9375rem;
    font-weight: 500;
  }

  input,
  select {
    width: 100%;
    min-width: 0;
    min-height: var(--target-size);
    padding: 0 14px;
    border: 1px solid var(--input-border);
    border-radius: var(--field-radius);
    outline-offset: -1px;
    background: var(--input);
    color: inherit;
    font: inherit;
  }

  select {
    padding-right: 32px;
    /* An arrow that keeps its distance from the rounded edge. */
    background:
      conic-gradient(from -45deg at bottom, currentcolor 90deg, transparent 0) right 14px center /
        10px 5px no-repeat,
      var(--input);
    text-overflow: ellipsis;
    appearance: none;
  }

  :placeholder-shown::-webkit-search-cancel-button {
    display: none;
  }

  ::placeholder {
    color: var(--secondary-text);
  }

  input[type='file'] {
    padding: 12px;
    border-style: dashed;
    cursor: pointer;
  }

  ::file-selector-button {
    min-height: 40px;
    margin-right: 14px;
    padding-inline: 18px;
    border: 0;
    border-radius: 999px;
    background: var(--text);
    color: var(--background);
    font: inherit;
    font-weight: 500;
    cursor: pointer;
  }

  [aria-invalid] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.9375rem;

  .lucide {
    margin-top: 2px;
  }
}

.field-row,
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px 8px;

  .field {
    flex: 1 1 9.5rem;
  }
}

.field-row:has(.field > label:not(.visually-hidden)) > .button {
  /* The height of a label and its gap. */
  margin-top: calc(1.5 * 0.9375rem + 6px);
}

.filters {
  align-items: end;

  .field {
    flex-basis: 8rem;
    max-width: 22rem;
  }

  .field:has([type='date']) {
    flex: 0 1 10rem;
  }
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: var(--target-size);
  min-height: var(--target-size);
  cursor: pointer;

  input {
    flex: none;
    width: 22px;
    height: 22px;
    accent-color: var(--accent);
    cursor: inherit;
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  box-shadow: inset 0 -1px var(--divider);

  a {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: var(--target-size);
    padding-inline: 16px;
    color: var(--secondary-text);
    font-weight: 500;
  }

  a:hover {
    color: var(--text);
  }

  a[aria-current] {
    box-shadow: inset 0 -3px var(--accent);
    color: var(--text);
  }

  span {
    padding-inline: 8px;
    border-radius: 999px;
    background: var(--input);
    font-size: 0.875rem;
  }
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 20px;
}

dialog.card {
  width: min(480px, 100% - 32px);
  margin: auto;
  color: inherit;
  text-align: left;
  overflow-wrap: anywhere;

  &::backdrop {
    background: var(--scrim);
  }
}

progress {
  width: 100%;
  height: 24px;
  accent-color: var(--accent);
}
