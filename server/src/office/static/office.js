// Progressive enhancements. Every page also works without them.

const REFRESH_INTERVAL_MS = 1000;

function enhanceEmployeeField(input) {
  input.addEventListener('input', async () => {
    const search = input.value;
    const response = await fetch(
      `${input.dataset.suggestionsUrl}?${new URLSearchParams({ search })}`,
    );
    if (!response.ok || response.redirected) return;
    const labels = await response.json();
    if (input.value === search)
      input.list.replaceChildren(...labels.map(label => new Option(label)));
  });
}

function enhanceSelection(selectAll) {
  const { form } = selectAll;
  const checkboxes = [...form.elements].filter(element => element.name === 'selection');
  const updateState = () => {
    const count = checkboxes.filter(checkbox => checkbox.checked).length;
    selectAll.checked = count === checkboxes.length;
    selectAll.indeterminate = count > 0 && !selectAll.checked;
    selectAll.nextElementSibling.textContent = count > 0 ? `${count} selected` : 'Select all';
  };
  selectAll.addEventListener('change', () => {
    for (const checkbox of checkboxes) checkbox.checked = selectAll.checked;
  });
  document.addEventListener('change', updateState);
  selectAll.closest('label').hidden = false;
  updateState();
}

/** Replaces the page's content for as long as the server marks it as in progress. */
function scheduleRefresh() {
  if (!document.querySelector('[data-in-progress]')) return;
  setTimeout(async () => {
    try {
      const response = await fetch(location.href);
      if (response.redirected) location.reload();
      if (!response.ok) return;
      const page = new DOMParser().parseFromString(await response.text(), 'text/html');
      document.querySelector('main').replaceWith(page.querySelector('main'));
    } finally {
      scheduleRefresh();
    }
  }, REFRESH_INTERVAL_MS);
}

/** Keeps a double click from posting twice, and shows that a slow form is being sent. */
function enhancePostForm(form) {
  const button = form.querySelector('[data-busy-label]');
  const label = button?.textContent;
  const setBusy = isBusy => {
    form.ariaBusy = String(isBusy);
    if (button) button.textContent = isBusy ? button.dataset.busyLabel : label;
  };
  form.addEventListener('submit', event => {
    if (form.ariaBusy === 'true') event.preventDefault();
    setBusy(true);
  });
  // The user came back to the page, or stopped the request.
  addEventListener('pageshow', event => event.persisted && setBusy(false));
  window.navigation?.addEventListener('navigateerror', () => setBusy(false));
}

document.querySelectorAll('[data-suggestions-url]').forEach(enhanceEmployeeField);
document.querySelectorAll('[data-select-all]').forEach(enhanceSelection);
document.querySelectorAll('form[method=post]').forEach(enhancePostForm);
scheduleRefresh();
