import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A small floor plan on A3, with `caption` and the sheet's number in its title block. */
export function drawSheet(caption: string, sheets = 1): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let sheet = 1; sheet <= sheets; sheet++) {
    pdf.addPage({ size: 'A3', layout: 'landscape', margin: 0 });
    pdf.lineWidth(2).rect(30, 30, 1130, 782).rect(30, 722, 1130, 90).stroke();
    pdf.lineWidth(9).rect(150, 110, 890, 530).stroke();
    pdf
      .lineWidth(4)
      .path('M520 110V330M520 410V640M150 380H400M780 110V400H1040')
      .stroke();
    pdf.fontSize(36).text(`${caption}, sheet ${sheet}`, 60, 752);
  }
  pdf.end();
  return buffer(pdf);
}
