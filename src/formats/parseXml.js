import {XMLParser, XMLValidator} from 'fast-xml-parser';
import Refusal from 'rules/Refusal';
import {MAX_DEPTH, TOO_DEEP} from './fileLimits';

const TEXT = '#text';
const ATTRIBUTES = ':@';

const OPTIONS = {
  preserveOrder: true,
  trimValues: false,
  parseTagValue: false,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // Without this, numbered characters such as &#39; stay as they are.
  htmlEntities: true,
  maxNestedTags: MAX_DEPTH,
};

/** @typedef {{tag: string, attributes: object, children: Array<Element|string>}} Element */
const toElement = node => {
  const tag = Object.keys(node).find(key => key !== ATTRIBUTES);
  return tag === TEXT
    ? node[TEXT]
    : {
        tag: tag.toLowerCase(),
        attributes: node[ATTRIBUTES] ?? {},
        children: node[tag].map(toElement),
      };
};

const refuseIfBroken = text => {
  const {err} = XMLValidator.validate(text.trimStart());
  if (!err) {
    return;
  }
  const blankLines = text.slice(0, text.indexOf('<')).split('\n').length - 1;
  throw new Refusal(
    /^(Unclosed tag|Invalid '\[)/.test(err.msg)
      ? 'This file is cut off: its XML ends before every tag is closed.'
      : `This file's XML is broken at line ${err.line + blankLines}.`,
  );
};

/** The document, as an element whose children are its top elements. */
export const parseXml = text => {
  if (text.includes('<!ENTITY')) {
    throw new Refusal("XML that defines its own entities can't be imported.");
  }
  let children;
  try {
    children = new XMLParser(OPTIONS).parse(text).map(toElement);
  } catch ({message}) {
    if (message.includes('nested tags')) {
      throw new Refusal(TOO_DEEP);
    }
    refuseIfBroken(text);
    throw new Refusal("This file's XML has a tag that can't be read.");
  }
  // The parser forgives unclosed tags, which would pass half a book as whole.
  refuseIfBroken(text);
  return {children};
};

export const childrenOf = (element, tag) =>
  element.children.filter(child => child.tag === tag);

const contentOf = node => {
  if (typeof node === 'string') {
    return node;
  }
  return node.tag === 'br' ? '\n' : node.children.map(contentOf).join('');
};

/** The text of each child with this tag, leaving out blank ones. */
export const textsOf = (element, tag) =>
  childrenOf(element, tag)
    .map(child => contentOf(child).trim())
    .filter(Boolean);

export const textOf = (element, tag, separator = ', ') =>
  textsOf(element, tag).join(separator);
