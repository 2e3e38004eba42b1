const PIPE = /(?<!\\)\|/;
const LINK = /!?\[([^[\]]{0,200})\]\([^()\s]{1,300}\)/g;
const LIST_ITEM = /^([-*+]|\d{1,3}\.) /;

const isRow = (line = '') => PIPE.test(line);
const isRule = (line = '') =>
  /^[|:\s-]+$/.test(line) && line.includes('-') && isRow(line);

/** Puts text that runs on from a table's last row on a line of its own. */
const splitAfterRow = line => {
  const end = line.lastIndexOf('|') + 1;
  return line.startsWith('|') && end < line.length
    ? [line.slice(0, end), line.slice(end).trim()]
    : [line];
};

/** Puts a table's heading row on a line of its own, with a gap before it. */
const splitBeforeHeading = (line, index, lines) => {
  const rule = lines[index + 1];
  if (!isRow(line) || !isRule(rule) || !rule.startsWith('|')) {
    return [line];
  }
  const parts = line.split(PIPE);
  // The line may open with the last row of the table before.
  const earlierCells = isRow(lines[index - 1])
    ? Math.max(0, parts.length - rule.split(PIPE).length)
    : 0;
  const before = parts.splice(0, earlierCells + 1).join('|');
  return [before.trim(), '', `|${parts.join('|')}`];
};

const cellsOf = row =>
  row
    .replace(/^\||\|$/g, '')
    .split(PIPE)
    .map(cell => cell.trim());

const toTable = lines => {
  const [heading, ...body] = lines
    .filter((line, index) => index !== 1 || !isRule(line))
    .map(cellsOf);
  // Markdown drops the cells that have no heading.
  const width = body.reduce(
    (widest, cells) => Math.max(widest, cells.length),
    heading.length,
  );
  const columns = Array.from({length: width}, (_, at) => heading[at] ?? '');
  return [columns, columns.map(() => '---'), ...body]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
};

const belongTogether = (above, line) =>
  isRow(above) || isRow(line)
    ? isRow(above) && isRow(line)
    : LIST_ITEM.test(above) && LIST_ITEM.test(line);

const toBlocks = lines => {
  const blocks = [];
  lines.forEach((line, index) => {
    if (index > 0 && belongTogether(lines[index - 1], line)) {
      blocks.at(-1).push(line);
    } else {
      blocks.push([line]);
    }
  });
  return blocks;
};

/** Joins the parts that are present. */
export const paragraphs = parts => parts.filter(Boolean).join('\n\n');

/** A paragraph for a fact that has no field of its own, or '' without one. */
export const labelled = (label, value) =>
  value ? `**${label}:** ${value}` : '';

/**
 * Another tool's text as well-formed Markdown: a paragraph a line, no indents
 * (which would be code), real lists and tables, and links as their words.
 */
export const tidyMarkdown = text => {
  const lines = text
    .replaceAll('\u00a0', ' ')
    .replace(LINK, '$1')
    .split('\n')
    .map(line => line.trim().replace(/^•\s*/, '- '))
    .join('\n')
    .replaceAll('|\n\n|', '|\n|')
    .split('\n')
    .flatMap(splitBeforeHeading)
    .flatMap(splitAfterRow);
  return paragraphs(
    toBlocks(lines).map(block =>
      block.length > 1 && isRow(block[0]) ? toTable(block) : block.join('\n'),
    ),
  );
};

/** For text that was never Markdown, where a footnote's star is just a star. */
export const plainToMarkdown = text =>
  tidyMarkdown(text.replace(/[\\*_`~]/g, '\\$&'));
