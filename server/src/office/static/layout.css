.shell {
  display: grid;
  grid-template-columns: 17.75rem minmax(0, 1fr);
}

main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: 28px 32px 40px;
}

.standalone {
  justify-content: center;
  max-width: 500px;
  min-height: 92dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100dvh;
  padding: 22px 12px 12px;
  overflow-y: auto;
  background: var(--row);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target-size);
  padding-inline: 10px;
  font-size: 1.375rem;
  font-weight: 700;

  svg {
    width: 32px;
    fill: var(--accent);
  }
}

.sidebar nav {
  display: grid;
  gap: 2px;

  a {
    position: relative;
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: var(--target-size);
    padding-inline: 16px 12px;
    border-radius: 24px;
    color: var(--secondary-text);
    font-weight: 500;
    white-space: nowrap;
  }

  a:hover,
  a[aria-current] {
    background: var(--hover);
    color: var(--text);
  }

  a[aria-current] .lucide {
    color: var(--accent);
  }
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding-inline: 7px;
  border-radius: 12px;
  background: var(--tone);
  color: var(--background);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
}

.account {
  display: grid;
  justify-items: start;
  margin-top: auto;

  .caption {
    max-width: 16rem;
    padding-left: 16px;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.parent-link {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 8px;
  min-height: var(--target-size);
  margin-block: -8px -20px;
  color: var(--secondary-text);

  &:hover {
    color: var(--text);
  }
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;

  > :first-child {
    flex: 1 1 18rem;
  }
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;

  &.end {
    justify-content: end;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 22rem), 1fr));
  gap: 16px;
}

.narrow {
  max-width: 720px;
}

@media (max-width: 1149px) {
  .shell {
    display: block;
  }

  main {
    padding: 24px 20px 32px;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 4px;
    height: auto;
    padding: 8px 10px;
  }

  .sidebar nav {
    display: flex;
    flex: 1 0 100%;
    flex-wrap: wrap;
    order: 1;

    a {
      flex: 1 0 auto;
      flex-direction: column;
      gap: 2px;
      padding: 10px 10px 6px;
      border-radius: var(--field-radius);
      font-size: 0.9375rem;
    }
  }

  .count {
    position: absolute;
    top: 4px;
    left: calc(50% + 13px);
  }

  .account {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
  }
}

@media (max-width: 719px) {
  .sidebar nav a {
    padding-inline: 6px;
    font-size: 0.8125rem;
  }
}
