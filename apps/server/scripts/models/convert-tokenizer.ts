/**
 * Converts Moonshine's `tokenizer.bin` (entries of one length byte and that many bytes) to
 * sherpa-onnx's `tokens.txt` (lines of a base64 entry and its index).
 */
export function convertTokenizer(tokenizer: Buffer): string {
  const lines: string[] = [];
  let offset = 0;
  while (offset < tokenizer.length) {
    const endOffset = offset + 1 + tokenizer.readUInt8(offset);
    lines.push(`${tokenizer.toString('base64', offset + 1, endOffset)} ${lines.length}\n`);
    offset = endOffset;
  }
  return lines.join('');
}
