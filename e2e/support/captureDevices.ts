import path from 'node:path';

const SPEECH_PATH = path.resolve('server/tests/fixtures/toast_and_juice.wav');

function drawPasta() {
  return Array.from({ length: 70 }, (_value, index) => {
    const angle = index * 137.5;
    const distance = 16 * Math.sqrt(70 - index);
    return `<rect x="${distance - 12}" y="-26" width="20" height="56" rx="6" fill="#EDC56F"
      stroke="#CC9C3F" stroke-width="2" transform="rotate(${angle}) rotate(${index * 31} ${distance} 0)"/>`;
  }).join('');
}

function drawBars() {
  const modules =
    '10100011010011001001000100001010011011000110101010101110011011001101100111001011100101000010101';
  return [...modules.matchAll(/1+/g)]
    .map(
      (bar) =>
        `<rect x="${bar.index * 3 - 142}" y="-62" width="${bar[0].length * 3}" height="124"/>`,
    )
    .join('');
}

const PICTURES = {
  meal: `<rect x="-360" y="-640" width="720" height="1280" fill="#7A5C43"/>
    <circle cx="8" cy="12" r="250" fill="#5F4632"/>
    <g>
      <circle r="248" fill="#F4F1EA"/><circle r="190" fill="#E7E2D7"/>${drawPasta()}
      <path d="M-70-20q10-60 70-50t75 45-30 70-85 5-30-70" fill="#B9412C"/>
      <path d="M0 0q-45-5-40-40 35 0 40 40q10-40 45-30-5 35-45 30" fill="#4C8343"/>
    </g>`,
  pack: `<rect x="-360" y="-640" width="720" height="1280" fill="#4A4238"/>
    <rect x="-250" y="-430" width="500" height="800" rx="24" fill="#B98A4E"/>
    <path d="M-170-340h340M-170-290h260M-170-240h300" stroke="#96692F" stroke-width="18" stroke-linecap="round"/>
    <g transform="translate(0 -90)">
      <rect x="-170" y="-88" width="340" height="176" rx="10" fill="#F4F1EA"/>${drawBars()}
    </g>`,
};

/** Playwright options that grant the camera and a microphone that hears a spoken meal. */
export const captureDeviceOptions = {
  permissions: ['camera', 'microphone'],
  launchOptions: async ({ launchOptions }, provideOptions) =>
    provideOptions({
      ...launchOptions,
      args: [...launchOptions.args, `--use-file-for-fake-audio-capture=${SPEECH_PATH}%noloop`],
    }),
};

/** Makes the camera show a drawing of a "meal" or a "pack" from the next page load. */
export async function setCameraPicture(page, pictureName) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="1280" viewBox="-360 -640 720 1280">${PICTURES[pictureName]}</svg>`;
  await page.addInitScript(
    (source) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: source });
        await image.decode();
        const { width, height } = image;
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        const drawFrame = () => canvas.getContext('2d').drawImage(image, 0, 0);
        drawFrame();
        setInterval(drawFrame, 200);
        return canvas.captureStream();
      };
    },
    `data:image/svg+xml,${encodeURIComponent(svg)}`,
  );
}

export async function takePhoto(page) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Presses Record and returns at `timerText`, with the mouse button still down. */
export async function holdRecordButton(page, timerText) {
  await page.getByRole('button', { name: 'Record', exact: true }).hover();
  await page.mouse.down();
  await page.getByText(timerText).waitFor();
}
