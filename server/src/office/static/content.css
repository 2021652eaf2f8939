.card {
  padding: 24px;
  border: 1px solid var(--surface-border);
  border-radius: var(--card-radius);
  background: var(--surface);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 4px 8px 4px 18px;
  border-radius: var(--field-radius);
  background: color-mix(in srgb, var(--tone) 14%, var(--surface));

  > .lucide {
    color: var(--tone);
  }

  p {
    flex: 1;
    padding-block: 8px;
  }
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 12px 3px 9px;
  border-radius: 999px;
  background: color-mix(in srgb, var(--tone) 13%, var(--surface));
  color: color-mix(in srgb, var(--tone) 85%, var(--text));
  font-size: 0.875rem;
  font-weight: 500;
  white-space: nowrap;

  .lucide {
    font-size: 0.9em;
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 64px 24px;
  border-radius: var(--card-radius);
  background: var(--row);
  text-align: center;

  > .lucide {
    margin-bottom: 8px;
    color: var(--secondary-text);
    font-size: 2rem;
    stroke-width: 1.5;
  }

  p {
    max-width: 30rem;
  }
}

.table-frame {
  position: relative;
  overflow-x: auto;
  border-radius: var(--card-radius);
  background: var(--row);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 8px 10px;
  text-align: left;

  &:first-child {
    padding-left: 20px;
  }

  &:last-child {
    padding-right: 20px;
  }
}

th {
  height: 48px;
  color: var(--secondary-text);
  font-size: 0.9375rem;
  font-weight: 500;
  white-space: nowrap;
}

td {
  max-width: 22rem;
  border-top: 1px solid color-mix(in srgb, var(--text) 10%, transparent);

  &.text {
    min-width: 7rem;
  }

  &.actions {
    height: 64px;
    text-align: right;
  }
}

.nowrap {
  white-space: nowrap;
}

.picture {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--picture-size);
  height: var(--picture-size);
  border-radius: var(--field-radius);
  background: var(--hover);
  color: var(--secondary-text);
  font-size: calc(var(--picture-size) / 2.8);
  object-fit: cover;

  .lucide {
    stroke-width: 1.5;
  }
}

.person {
  --picture-size: 44px;
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 10.5rem;
  min-height: var(--target-size);
  line-height: 1.35;

  .picture {
    border-radius: 50%;
  }

  strong {
    display: block;
  }

  &:hover strong {
    text-decoration: underline;
  }
}

.people-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(14.5rem, 1fr));
  gap: 12px;

  .person {
    --picture-size: 56px;
    height: 100%;
    padding: 14px 16px;
    border-radius: var(--card-radius);
    background: var(--row);
  }
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 32px;
}

.totals .facts {
  gap: 12px 56px;

  dd {
    font-size: 2.25rem;
    font-weight: 700;
    line-height: 1.2;
  }
}

.event-table th:first-child {
  width: 28%;
}

.timesheet {
  :is(th, td):not(:first-child) {
    width: 9%;
    padding-inline: 2px;
    text-align: center;
    white-space: nowrap;
  }

  :is(th, td):last-child {
    padding-inline: 8px 20px;
    text-align: right;
  }

  td:last-child {
    font-weight: 700;
  }
}

.day-hours {
  display: grid;
  place-content: center;
  place-items: center;
  min-width: var(--target-size);
  min-height: var(--target-size);
  border-radius: var(--field-radius);

  &:hover {
    background: var(--hover);
  }

  .badge {
    gap: 4px;
    padding-inline: 7px 9px;
  }
}

.photo-list {
  --picture-size: 112px;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;

  li {
    display: grid;
    justify-items: center;
    gap: 8px;
  }
}

.camera-code {
  padding: 24px 12px;
  border-radius: var(--field-radius);
  background: var(--row);
  font-size: clamp(1.25rem, 4.5vw, 2.25rem);
  font-weight: 700;
  letter-spacing: 0.06em;
  text-align: center;
  user-select: all;
}
