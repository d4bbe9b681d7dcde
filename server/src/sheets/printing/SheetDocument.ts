import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getPaperLayout, type PaperLayout, type PaperSize } from '@homestand/domain/sheets/paperSize';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { FONT_PATHS, layoutText, type TextStyle } from '../../previews/text.ts';

const POINTS_PER_MM = 72 / 25.4;

/** A PDF of landscape pages. Every length is in millimetres of the A4 layout. */
export class SheetDocument {
  private readonly pdf = new PDFDocument({
    autoFirstPage: false,
    font: FONT_PATHS.regular,
    info: { Title: 'Score sheet' },
  });
  private readonly paperLayout: PaperLayout;

  constructor(paperSize: PaperSize) {
    this.paperLayout = getPaperLayout(paperSize);
  }

  addPage(): void {
    const { width, height, scale, offsetY } = this.paperLayout;
    this.pdf.addPage({ size: [width * POINTS_PER_MM, height * POINTS_PER_MM], margin: 0 });
    this.pdf.scale(POINTS_PER_MM).translate(0, offsetY).scale(scale);
  }

  drawText(text: string, style: TextStyle): void {
    const { weight = 'bold', color = '#000' } = style;
    const { lines, size } = layoutText(text, style);
    this.pdf.font(FONT_PATHS[weight]).fontSize(size).fillColor(color);
    for (const line of lines)
      this.pdf.text(line.text, line.left, line.baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  drawBox({ x, y, width, height }: Rectangle, color: string): void {
    this.pdf.rect(x, y, width, height).lineWidth(0.3).stroke(color);
  }

  drawRule(x: number, y: number, width: number, color: string): void {
    this.pdf.rect(x, y, width, 0.2).fill(color);
  }

  /** Draws a QR code or a marker. True is black. */
  drawModules(modules: boolean[][], { x, y, width }: Rectangle): void {
    const size = width / modules.length;
    for (const [rowIndex, row] of modules.entries()) {
      for (const [columnIndex, isBlack] of row.entries()) {
        if (isBlack) this.pdf.rect(x + columnIndex * size, y + rowIndex * size, size, size);
      }
    }
    this.pdf.fill('#000');
  }

  finishDocument(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
