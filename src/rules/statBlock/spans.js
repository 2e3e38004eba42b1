export const textOf = spans => spans.map(span => span.text).join('');

/**
 * Splits spans so that each `{start, end, mark}` of their joined text stands
 * alone and carries the mark's fields. The ranges come in reading order, and of
 * two that overlap the first wins.
 */
export const markRanges = (spans, ranges) => {
  const rangeAt = Array(textOf(spans).length);
  for (const range of ranges) {
    if (!rangeAt[range.start]) {
      rangeAt.fill(range, range.start, range.end);
    }
  }

  const pieces = [];
  let offset = 0;
  for (const span of spans) {
    let from = 0;
    for (let to = 1; to <= span.text.length; to++) {
      const range = rangeAt[offset + from];
      if (to === span.text.length || rangeAt[offset + to] !== range) {
        pieces.push({...span, ...range?.mark, text: span.text.slice(from, to)});
        from = to;
      }
    }
    offset += span.text.length;
  }
  return pieces;
};
