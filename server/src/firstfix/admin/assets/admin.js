const darkScheme = matchMedia('(prefers-color-scheme: dark)');

function applyColorScheme() {
  document.documentElement.dataset.bsTheme = darkScheme.matches ? 'dark' : 'light';
}

// A double click would otherwise create two orders.
function preventSecondSubmit(event) {
  const form = event.target;
  if (form.method !== 'post') return;
  if (form.ariaBusy) event.preventDefault();
  form.ariaBusy = 'true';
}

// The Back button restores a page as it was left.
function resetSubmittedForms() {
  for (const form of document.forms) form.ariaBusy = null;
}

applyColorScheme();
darkScheme.addEventListener('change', applyColorScheme);
addEventListener('submit', preventSecondSubmit);
addEventListener('pageshow', resetSubmittedForms);
