.icon-label {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  vertical-align: middle;
  white-space: nowrap;

  .lucide {
    color: var(--tone);
  }
}

.case {
  display: grid;
  gap: 16px;
  padding: 20px;

  &:has([name='selection']:checked) {
    border-color: var(--accent);
    box-shadow: 0 0 0 1px var(--accent);
  }

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;

    h2 {
      flex: 1 1 12rem;
    }

    .checkbox {
      justify-content: center;
      margin: -12px -8px -12px -13px;
    }
  }

  > footer {
    padding-top: 16px;
    border-top: 1px solid var(--divider);
  }
}

.case-body,
.event-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 14px 20px;
}

.event-summary {
  flex: 999 1 24rem;

  > .stack {
    flex: 1 1 13rem;
    gap: 10px;
  }

  > blockquote {
    flex-basis: 100%;
  }
}

.event-time {
  font-size: 1.125rem;
  font-weight: 500;
}

.comparison {
  --picture-size: 136px;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  figure {
    width: var(--picture-size);
  }

  figcaption {
    margin-top: 4px;
    color: var(--secondary-text);
    font-size: 0.875rem;
    line-height: 1.3;
    text-align: center;
  }
}

.case:has(.shift) .comparison {
  --picture-size: clamp(88px, 8.5vw, 120px);
}

blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--tone, var(--divider));
  white-space: pre-line;
}

.shift {
  flex: 1 1 clamp(16rem, 23vw, 20rem);
  padding: 12px 8px 8px;
  border-radius: var(--field-radius);
  background: var(--row);

  h3,
  > p {
    padding: 0 10px 4px;
  }

  > p {
    margin-top: 8px;
    line-height: 1.35;
  }

  a {
    display: flex;
    flex-wrap: wrap;
    align-content: center;
    align-items: center;
    gap: 2px 12px;
    min-height: var(--target-size);
    padding: 4px 10px;
    border-radius: 10px;
  }

  a:hover {
    background: var(--hover);
  }

  a[aria-current] {
    background: color-mix(in srgb, var(--tone) 16%, var(--row));
    font-weight: 700;
  }

  a time {
    min-width: 5.25rem;
  }
}

.history {
  display: grid;
  gap: 8px;
  font-size: 0.9375rem;
}

.selection-bar {
  margin-block: -10px;
  padding: 8px 8px 8px 20px;
  border: 1px solid transparent;
  border-radius: var(--card-radius);

  .checkbox {
    min-width: 7.5rem;
  }

  .field {
    flex-basis: 7rem;
  }
}

main:has([name='selection']:checked) .selection-bar {
  position: sticky;
  top: 8px;
  z-index: 1;
  border-color: var(--input-border);
  background: var(--row);
  box-shadow: 0 6px 24px color-mix(in srgb, var(--scrim) 35%, transparent);
}

main:not(:has([name='selection']:checked)) .selection-bar > :not(.checkbox) {
  display: none;
}

.assign-options {
  justify-content: space-between;
  row-gap: 0;
  margin-block: 4px -8px;
}

td.score span {
  display: block;
}
