import sharp from 'sharp';

async function drawn(
  width: number,
  height: number,
  shapes: string,
  format: 'png' | 'jpeg',
) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).toFormat(format).toBuffer();
  return `data:image/${format};base64,${bytes.toString('base64')}`;
}

export const drawSignature = () =>
  drawn(
    600,
    240,
    '<path d="M60 170C110 60 150 20 130 130S90 230 170 120S200 190 250 130S300 90 320 140S420 110 540 105" fill="none" stroke="#0F172A" stroke-width="5" stroke-linecap="round"/>',
    'png',
  );

/** Reinforcing mesh over a membrane, seen from above. */
export function drawSitePhoto(tilt: number) {
  const bars = Array.from(
    { length: 16 },
    (_, i) => `M${i * 150 - 400} -400v2000M-400 ${i * 150 - 400}h2400`,
  );
  return drawn(
    1600,
    1200,
    `<rect width="1600" height="1200" fill="#39424e"/><path transform="rotate(${tilt} 800 600)" d="${bars.join('')}" stroke="#a8683c" stroke-width="16"/>`,
    'jpeg',
  );
}

/** A delivery docket on a bonnet: a heading, and ruled lines of print. */
export function drawDocket(tilt: number) {
  const lines = Array.from(
    { length: 9 },
    (_, i) => `M380 ${420 + i * 100}h${240 + ((i * 137) % 300)}`,
  );
  return drawn(
    1200,
    1600,
    `<rect width="1200" height="1600" fill="#475569"/><g transform="rotate(${2 - tilt * 5} 600 800)"><rect x="300" y="160" width="680" height="1240" fill="#fef9c3"/><rect x="380" y="240" width="520" height="90" fill="#334155"/><path d="${lines.join('')}" stroke="#64748b" stroke-width="18"/></g>`,
    'jpeg',
  );
}
