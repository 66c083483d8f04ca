import { defineAsset } from '../page';

/**
 * Shows each photo as it is taken, shrinks it for a slow link, and submits without leaving the page,
 * which would lose the photos. The form works without it.
 */
export const cameraScript = defineAsset(
  '/portal/camera.js',
  'text/javascript',
  `const LONGEST_SIDE = 1600;
const previewOf = input => input.closest('.photo').querySelector('img');

addEventListener('change', ({ target }) => {
  if (target.type !== 'file') return;
  const preview = previewOf(target);
  URL.revokeObjectURL(preview.src);
  preview.hidden = target.files.length === 0;
  if (!preview.hidden) preview.src = URL.createObjectURL(target.files[0]);
});

async function shrunk(input) {
  const preview = previewOf(input);
  await preview.decode().catch(() => undefined);
  const scale = LONGEST_SIDE / Math.max(preview.naturalWidth, preview.naturalHeight);
  if (scale >= 1) return input.files[0];
  const canvas = document.createElement('canvas');
  canvas.width = preview.naturalWidth * scale;
  canvas.height = preview.naturalHeight * scale;
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(preview, 0, 0, canvas.width, canvas.height);
  return (await new Promise(done => canvas.toBlob(done, 'image/jpeg', 0.92))) ?? input.files[0];
}

async function submit(form) {
  const inputs = [...form.querySelectorAll('[type=file]')].filter(input => input.files[0]);
  const body = new FormData(form);
  for (const input of inputs) body.set(input.name, await shrunk(input));
  const answer = await fetch(form.action, { method: 'POST', body });
  const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
  const next = page.querySelector('form[data-checking]');
  if (!next && answer.redirected) return location.replace(form.action);
  if (!next) return page.querySelector('[role=alert]').textContent;

  document.querySelector('main').replaceWith(page.querySelector('main'));
  next.elements.nationalId.value = body.get('nationalId');
  next.elements.consent.checked = true;
  // After a rejection, the server holds the photos that were good.
  for (const input of answer.ok ? [] : inputs) {
    next.elements[input.name].closest('.photo').replaceWith(input.closest('.photo'));
  }
  (answer.ok ? document : next).querySelector('[role=alert]').scrollIntoView({ block: 'center' });
}

document.addEventListener('submit', async event => {
  event.preventDefault();
  const form = event.target;
  const button = form.querySelector('button');
  const failure = form.querySelector('#failure');
  const label = button.textContent;
  Object.assign(button, { disabled: true, textContent: form.dataset.checking });
  failure.hidden = true;
  const message = await submit(form).catch(() => form.dataset.noAnswer);
  if (!message) return;
  Object.assign(failure, { hidden: false, textContent: message });
  Object.assign(button, { disabled: false, textContent: label });
});`
);
