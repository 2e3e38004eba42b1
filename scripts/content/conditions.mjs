import {idOf} from './entry.mjs';
import {repairMarkdown} from './markdown.mjs';

// The source writes each level of exhaustion as a paragraph: "2 - Speed halved".
const LEVEL = /^(\d) - /gm;

export const buildConditions = rows =>
  rows.map(({name, description}) => ({
    id: idOf(name),
    name,
    text: repairMarkdown(description.replace(LEVEL, '- **Level $1:** ')),
  }));
