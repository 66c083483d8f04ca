import { defineAsset } from '../page';

/**
 * Offers Retry for a failed page, holds the consent until one is drawn, gives screen readers each
 * drawn page's text, and sharpens on a pinch.
 */
export const readerScript = defineAsset(
  '/portal/reader.js',
  'text/javascript',
  `const pictures = [...document.querySelectorAll('.page img')];
const consent = document.querySelector('[data-after-reading]');
const isDrawn = picture => picture.complete && picture.naturalWidth > 0;

function update() {
  for (const picture of pictures) {
    const hasFailed = picture.complete && picture.currentSrc && !isDrawn(picture);
    picture.parentNode.querySelector('.failed').hidden = !hasFailed;
  }
  if (pictures[0]?.complete) document.querySelector('.pages').classList.add('begun');
  if (consent) consent.disabled = !pictures.some(isDrawn);
}

async function speak(picture) {
  const spoken = picture.parentNode.querySelector('.spoken');
  spoken.textContent ||= await fetch(new URL(picture.src).pathname + '/text')
    .then(async answer => (await answer.json()).text)
    .catch(() => '');
}

for (const picture of pictures) {
  picture.onerror = update;
  picture.onload = () => {
    update();
    speak(picture);
  };
  if (isDrawn(picture)) speak(picture);
  picture.parentNode.querySelector('button').onclick = () => {
    picture.parentNode.querySelector('.failed').hidden = true;
    picture.srcset = picture.srcset.replace(/\\?(try=\\d+&)?/g, '?try=' + Date.now() + '&');
  };
}
update();

let settling;
function sharpen() {
  clearTimeout(settling);
  settling = setTimeout(() => {
    for (const picture of visualViewport.scale > 1 ? pictures : []) {
      const { top, bottom, width } = picture.getBoundingClientRect();
      if (bottom > 0 && top < document.documentElement.clientHeight) {
        picture.sizes = width * visualViewport.scale + 'px';
      }
    }
  }, 200);
}
visualViewport.onresize = onscroll = sharpen;`
);
