const darkScheme = matchMedia('(prefers-color-scheme: dark)');
const maxFileBytes = Number(document.currentScript.dataset.maxFileBytes);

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

// The server refuses such a body before reading it, so the form's other fields would be lost.
function validateFileSize({ target: input }) {
  if (input.type !== 'file') return;
  const isTooLarge = [...input.files].some((file) => file.size > maxFileBytes);
  const message = `The file is too large. The limit is ${maxFileBytes / 1024 ** 2} MB.`;
  input.setCustomValidity(isTooLarge ? message : '');
  if (isTooLarge) input.reportValidity();
}

applyColorScheme();
darkScheme.addEventListener('change', applyColorScheme);
addEventListener('submit', preventSecondSubmit);
addEventListener('pageshow', resetSubmittedForms);
addEventListener('change', validateFileSize);
