const BLANK_LINE_BETWEEN_ROWS = /\|\n\n(?=\|)/g;
const BLANK_LINE_BETWEEN_BULLETS = /^(- .*)\n\n(?=- )/gm;
const TABLE_CAPTION = /^(.+) \(table\)$/gm;

/** Repairs the faults that run through all of the source's Markdown. */
export const repairMarkdown = text =>
  text
    .replace(BLANK_LINE_BETWEEN_ROWS, '|\n')
    .replace(BLANK_LINE_BETWEEN_BULLETS, '$1\n')
    .replace(TABLE_CAPTION, '**$1**')
    .trim();
