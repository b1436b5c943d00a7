const width = 780;
const lineHeight = 64;
const firstLineY = 270;

/** Draws a dispatch app's screen that shows `lines`, and returns its URI. */
export async function drawDeliveryScreenshot(lines: string[]): Promise<string> {
  const font = '500 38px Roboto';
  await document.fonts.load(font, `Deliveries${lines.join('')}`);

  const cardHeight = lines.length * lineHeight + 70;
  const canvas = new OffscreenCanvas(width, Math.max(900, cardHeight + 240));
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#eef1f5';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#ffd84d';
  context.fillRect(0, 0, width, 150);
  context.fillStyle = '#ffffff';
  context.roundRect(32, 190, width - 64, cardHeight, 28);
  context.fill();

  context.font = font;
  context.fillStyle = '#16202a';
  context.fillText('Deliveries', 48, 92);
  lines.forEach((line, index) =>
    context.fillText(line, 68, firstLineY + index * lineHeight, width - 136),
  );
  return URL.createObjectURL(await canvas.convertToBlob());
}
