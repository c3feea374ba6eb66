import type { Drawing } from './marks';

/** A browser will not draw an SVG's photo onto a canvas, so the shapes are drawn there afresh. */
export async function flatten({ uri, width, height, shapes }: Drawing) {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  pen.drawImage(photo, 0, 0, width, height);
  photo.close();
  pen.lineCap = pen.lineJoin = 'round';
  pen.textAlign = 'center';
  for (const shape of shapes) {
    pen.strokeStyle = pen.fillStyle = shape.colour;
    pen.lineWidth = shape.lineWidth;
    if ('path' in shape) {
      pen.stroke(new Path2D(shape.path));
    } else {
      pen.font = `bold ${shape.fontSize}px sans-serif`;
      pen[shape.filled ? 'fillText' : 'strokeText'](
        shape.text,
        shape.x,
        shape.y,
      );
    }
  }
  return URL.createObjectURL(await canvas.convertToBlob());
}
