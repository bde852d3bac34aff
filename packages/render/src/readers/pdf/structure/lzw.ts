// The parser's own decoder widens its codes one step late, and so fails on all but short data.
const CLEAR_CODE = 256;
const END_CODE = 257;
const MAX_CODE_BITS = 12;

/** The table's first entries, as Latin-1 strings. The last two only reserve the codes above. */
const INITIAL_TABLE = Array.from({ length: END_CODE + 1 }, (_, code) => String.fromCharCode(code));

/** `earlyChange` is the filter's parameter of that name. */
export function decodeLzw(data: Buffer, earlyChange: number): Buffer {
  const paddedData = Buffer.concat([data], data.length + 2);
  const output: string[] = [];
  let table = [...INITIAL_TABLE];
  let previous = "";
  for (let position = 0; ;) {
    const codeBits = Math.min(32 - Math.clz32(table.length + earlyChange), MAX_CODE_BITS);
    if (position + codeBits > 8 * data.length) break;
    const window = paddedData.readUIntBE(Math.floor(position / 8), 3);
    const code = (window >> (24 - codeBits - (position % 8))) % 2 ** codeBits;
    position += codeBits;
    if (code === END_CODE) break;
    if (code === CLEAR_CODE) {
      table = [...INITIAL_TABLE];
      previous = "";
      continue;
    }
    if (code > table.length) throw new Error(`The LZW code ${code} is not in the table`);
    const entry = table[code] ?? previous + previous.charAt(0);
    if (previous) table.push(previous + entry.charAt(0));
    output.push(entry);
    previous = entry;
  }
  return Buffer.from(output.join(""), "latin1");
}
