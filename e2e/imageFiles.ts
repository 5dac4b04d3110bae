import { pickFiles } from './preview';

export const UNREADABLE_FILE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

/** Draws a JPEG of concentric rings on a skin tone, for a file chooser. */
export async function createImageFile(page, width = 900, height = 1200) {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = '#D9A988';
      context.fillRect(0, 0, size.width, size.height);
      context.lineWidth = size.width / 150;
      for (const ratio of [0.1, 0.2, 0.3]) {
        context.beginPath();
        context.arc(
          size.width / 2,
          size.height / 2,
          size.width * ratio,
          0,
          2 * Math.PI,
        );
        context.stroke();
      }
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return {
    name: 'rings.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** In the open source sheet, picks `files` from the library. */
export async function chooseLibraryFiles(page, files) {
  await pickFiles(page, 'Choose from library', files);
}
