/** Returns `rows`, objects with equal keys, as aligned columns under a line with those keys. */
export function formatTable(rows) {
  if (rows.length === 0) {
    return 'None.';
  }
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map(cells =>
    // Respondents write some cells, and a control character could send commands to the terminal.
    cells.map(cell => String(cell).replace(/\p{Cc}/gu, ' ')),
  );
  const widths = lines[0].map((_, index) => Math.max(...lines.map(cells => cells[index].length)));
  const formatLine = cells => cells.map((cell, index) => cell.padEnd(widths[index])).join('  ');
  return lines.map(cells => formatLine(cells).trimEnd()).join('\n');
}
